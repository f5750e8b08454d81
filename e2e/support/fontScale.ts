/**
 * Emulates a phone's font scale. React Native Web reports a `fontScale` of 1 and drops the scaling
 * props before the DOM, so both are reached through React's fibers.
 */

import type { Page } from '@playwright/test';

interface Hook {
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?: (state: object) => void } | null;
  next?: Hook | null;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  memoizedState: Hook | null;
}

/** Runs in the page, so it cannot refer to anything outside its body. */
async function applyFontScale(fontScale: number): Promise<void> {
  const ANIMATION_ID = 'font-scale';

  function getAncestorFibers(element: Element): Fiber[] {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    const fibers: Fiber[] = [];
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) fibers.push(fiber);
    return fibers;
  }

  function getMaxMultiplier(element: Element): number {
    for (const { memoizedProps: props } of getAncestorFibers(element)) {
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // Update the state of each mounted `useWindowDimensions`, and let React render.
  for (const fiber of new Set([...document.querySelectorAll('div')].flatMap(getAncestorFibers))) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next ?? null) {
      if (!hook.memoizedState?.fontScale) continue;
      hook.queue?.dispatch?.({ ...hook.memoizedState, fontScale });
    }
  }
  await new Promise((resolve) => setTimeout(resolve, 100));

  // A finished animation overrides a style until it is canceled, and leaves React's styles intact.
  for (const animation of document.getAnimations()) {
    if (animation.id === ANIMATION_ID) animation.cancel();
  }
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  const styles = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const multiplier = Math.min(fontScale, getMaxMultiplier(text));
    return {
      fontSize: `calc(${fontSize} * ${multiplier})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
    };
  });
  texts.forEach((text, index) => {
    text.animate(styles[index]!, { id: ANIMATION_ID, fill: 'forwards' });
  });
}

/** Scales the mounted text as React Native does. A `fontScale` of 1 restores it. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(applyFontScale, fontScale);
}
