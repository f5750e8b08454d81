import type { AlertConditions, AlertRule } from '@/lib/alerts/types';
import { normalizeText } from '@/lib/text';

/** The account already has `existingRule`, and a second one would double every push. */
export class DuplicateRuleError extends Error {
  constructor(readonly existingRule: AlertRule) {
    super(`The rule ${existingRule.id} has the same conditions`);
  }
}

/** Keywords compare as the matcher does, without case and spaces. */
function getConditionsKey(conditions: AlertConditions): string {
  const { type, server, keyword, itemId, maxPrice, minRefine, minDiscountPercent } = conditions;
  const numbers = [itemId, maxPrice, minRefine, minDiscountPercent].map((value) => value ?? 0);
  return JSON.stringify([type, server, normalizeText(keyword), ...numbers]);
}

/** Returns a rule with `conditions`, an enabled one if there is one. */
export function findDuplicateRule(
  rules: AlertRule[],
  conditions: AlertConditions,
): AlertRule | undefined {
  const duplicates = rules.filter(
    (rule) => getConditionsKey(rule) === getConditionsKey(conditions),
  );
  return duplicates.find((rule) => rule.enabled) ?? duplicates[0];
}
