import type { Schemas } from '@/lib/api/client';

export type AlertType = Schemas['AlertType'];
export type AlertConditions = Schemas['AlertConditions'];
export type AlertRule = Schemas['AlertRuleResponse'];
export type AlertEvent = Schemas['AlertEventResponse'];

export const ALERT_TYPES: AlertType[] = ['listing', 'outfit', 'party', 'megaphone'];
export const MAX_ENABLED_RULES = 20;
export const MAX_STORED_RULES = 100;

export function isItemAlertType(type: AlertType): boolean {
  return type === 'listing' || type === 'outfit';
}
