import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useAnswerJoinRequest } from '@/hooks/useRecruits';
import { t } from '@/lib/i18n';
import type { JoinRequest, Recruit } from '@/lib/recruitment/recruit';
import { showErrorToast } from '@/stores/toast';

/** A pending request, as the recruit's owner sees it. */
export function JoinRequestCard({ request, recruit }: { request: JoinRequest; recruit: Recruit }) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const answer = useAnswerJoinRequest(request.id);
  // After success, the card stays busy until the refetch removes it.
  const isAnswering = answer.isPending || answer.isSuccess;
  const name = request.characterName;

  function bindAnswer(state: 'accepted' | 'declined') {
    return {
      isLoading: isAnswering && answer.variables === state,
      // A refusal can remove this card, which would drop the callbacks of `mutate`.
      onPress: () => answer.mutateAsync(state).catch(showErrorToast),
    };
  }

  const isDisabled = !canWrite || isAnswering;
  return (
    <View role="group" aria-label={name}>
      <Card>
        <AuthorRow author={request.user} createdAt={request.createdAt} />
        <View className="-my-1 flex-row items-center gap-2">
          <Text variant="heading" className="flex-1">
            {name}
          </Text>
          <TextButton
            label={t('recruitment.checkName')}
            onPress={() => navigation.navigate('NameCheck', { name, server: recruit.server })}
          />
        </View>
        <View className="flex-row gap-2.5">
          <Button
            isCompact
            variant="muted"
            label={t('recruitment.requests.decline')}
            disabled={isDisabled}
            className="flex-1"
            {...bindAnswer('declined')}
          />
          <Button
            isCompact
            label={t('recruitment.requests.accept')}
            disabled={isDisabled || recruit.state !== 'open' || recruit.isHidden}
            className="flex-1"
            {...bindAnswer('accepted')}
          />
        </View>
      </Card>
    </View>
  );
}
