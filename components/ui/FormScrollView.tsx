import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

// Room for a field's label above it, and for its hint or error below it.
const FIELD_MARGIN = 32;

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onScroll' | 'onLayout'> {
  ref?: Ref<ScrollView>;
}

/**
 * Keeps the focused field in view while the keyboard shrinks this view. `KeyboardAwareScrollView`
 * does not fit here, because screens and sheets already move their content above the keyboard.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, top, _width, height) => {
        const y = Math.min(top - FIELD_MARGIN, top + height + FIELD_MARGIN - layout.height);
        if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
