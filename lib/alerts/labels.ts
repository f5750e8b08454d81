import type { AlertEvent, AlertRule } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { formatPrice } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';

const NO_BREAK_SPACE = '\u00a0';

/** Returns a line such as "Listing · RoZ · up to 500,000 z". It wraps between conditions only. */
export function formatRuleConditions(rule: AlertRule): string {
  const { maxPrice, minRefine, minDiscountPercent } = rule;
  return [
    t(`alerts.types.${rule.type}`),
    rule.server,
    maxPrice && t('alerts.rules.maxPrice', { price: formatPrice(maxPrice) }),
    minRefine && t('alerts.rules.minRefine', { refine: minRefine }),
    minDiscountPercent && t('alerts.rules.minDiscount', { percent: minDiscountPercent }),
    rule.itemId && t('alerts.rules.exactItem'),
  ]
    .flatMap((part) => (part ? part.replaceAll(' ', NO_BREAK_SPACE) : []))
    .join(' · ');
}

export function formatRuleStatus(rule: AlertRule, now: number): string {
  if (!rule.enabled) return t('alerts.rules.off');
  if (!rule.lastFiredAt) return t('alerts.rules.neverMatched');
  return t('alerts.rules.matched', { time: formatTimeAgo(rule.lastFiredAt, now) });
}

export function formatUnreadCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Returns the kind and, when the event has one, the server: "Listing · RoZ". */
export function formatEventSource({ kind, server }: AlertEvent): string {
  return joinFacts([t(`alerts.event.kinds.${kind}`), server]);
}
