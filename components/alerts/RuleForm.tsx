import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { AlertTypePicker } from '@/components/alerts/AlertTypePicker';
import { DuplicateRuleBanner } from '@/components/alerts/DuplicateRuleBanner';
import { KeywordCard } from '@/components/alerts/KeywordCard';
import { ListingConditionsCard } from '@/components/alerts/ListingConditionsCard';
import { MatchCountPanel } from '@/components/alerts/MatchCountPanel';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { useDeleteAlertRule, useSaveAlertRule } from '@/hooks/useAlertRules';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { DuplicateRuleError } from '@/lib/alerts/duplicateRule';
import {
  getPriceError,
  hasValidKeyword,
  KEYWORD_LENGTH,
  parseDraft,
  type RuleDraft,
} from '@/lib/alerts/ruleDraft';
import { isItemAlertType } from '@/lib/alerts/types';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connection';
import { showErrorToast, showToast } from '@/stores/toast';

interface RuleFormProps {
  /** Undefined for a new rule. */
  ruleId?: string;
  initialDraft: RuleDraft;
}

function isKeywordRejection(error: unknown): boolean {
  return hasErrorCode(error, 'validation_error') && 'keyword' in error.fields;
}

export function RuleForm({ ruleId, initialDraft }: RuleFormProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const saveRule = useSaveAlertRule(ruleId);
  const deleteRule = useDeleteAlertRule();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  // Only this form shows the failure of a save.
  const allowLeaving = useDiscardGuard(hasChanges || saveRule.isPending);
  const countedConditions = parseDraft(useDebouncedValue(draft));
  const priceError = hasSubmitted ? getPriceError(draft) : undefined;

  function changeDraft(changes: Partial<RuleDraft>): void {
    setDraft({ ...draft, ...changes });
    if (saveRule.isError) saveRule.reset();
  }

  function leaveWithToast(message: string): void {
    showToast({ message });
    allowLeaving();
    navigation.goBack();
  }

  function submitDraft(overrides: { enabled?: boolean } = {}): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const scrollToKeyword = () => scrollRef.current?.scrollTo({ y: 0 });
    const conditions = parseDraft(draft);
    if (!hasValidKeyword(draft)) scrollToKeyword();
    if (!conditions) return;
    requireSignIn(() =>
      saveRule.mutate(
        { ...conditions, ...overrides },
        {
          onSuccess: () => leaveWithToast(t('alerts.editor.saved')),
          onError: (error) => isKeywordRejection(error) && scrollToKeyword(),
        },
      ),
    );
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alerts.editor.deleteTitle'),
      message: t('alerts.editor.deleteMessage', { keyword: initialDraft.keyword }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRule.mutate(id, {
      onSuccess: () => leaveWithToast(t('alerts.editor.deleted')),
      onError: showErrorToast,
    });
  }

  function getKeywordError(): string | undefined {
    if (isKeywordRejection(saveRule.error)) return t('alerts.editor.keywordWithoutName');
    if (hasSubmitted && !hasValidKeyword(draft))
      return t('alerts.editor.keywordLength', KEYWORD_LENGTH);
  }

  const saveDisabledAction = hasErrorCode(saveRule.error, 'alert_rule_limit_reached')
    ? { label: t('alerts.editor.saveDisabled'), onPress: () => submitDraft({ enabled: false }) }
    : undefined;

  function renderSaveError(error: Error) {
    if (isKeywordRejection(error)) return null;
    if (error instanceof DuplicateRuleError) {
      const onEnabled = () => leaveWithToast(t('alerts.editor.duplicateEnabled'));
      return <DuplicateRuleBanner existingRule={error.existingRule} onEnabled={onEnabled} />;
    }
    return <Banner tone="error" message={getErrorMessage(error)} action={saveDisabledAction} />;
  }

  return (
    <Screen
      title={t(ruleId ? 'alerts.editor.editTitle' : 'alerts.editor.newTitle')}
      actions={
        ruleId && (
          <IconButton
            icon="trash-outline"
            color="negative"
            label={t('alerts.editor.delete')}
            disabled={isOffline || deleteRule.isPending}
            onPress={() => confirmDeletion(ruleId)}
          />
        )
      }
      footer={
        <View className="flex-1 gap-2.5">
          <OfflineChip hint={t('alerts.editor.offlineHint')} />
          {saveRule.isError && renderSaveError(saveRule.error)}
          <Button
            label={t('alerts.editor.save')}
            isLoading={saveRule.isPending}
            disabled={isOffline}
            onPress={() => submitDraft()}
          />
        </View>
      }
    >
      <ScrollBody ref={scrollRef}>
        <AlertTypePicker value={draft.type} onChange={(type) => changeDraft({ type })} />
        <KeywordCard draft={draft} error={getKeywordError()} onChange={changeDraft} />
        {draft.type === 'listing' && (
          <ListingConditionsCard
            draft={draft}
            priceError={priceError && t(`common.price.errors.${priceError}`)}
            onChange={changeDraft}
          />
        )}
        {countedConditions && isItemAlertType(countedConditions.type) && (
          <MatchCountPanel conditions={countedConditions} />
        )}
      </ScrollBody>
    </Screen>
  );
}
