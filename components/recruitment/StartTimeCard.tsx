import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { OptionChip } from '@/components/ui/OptionChip';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import {
  formatClockTime,
  formatStartDay,
  getEarliestStartTime,
  listStartDays,
  listStartTimes,
} from '@/lib/recruitment/startTime';

interface StartTimeCardProps {
  startTime: number | null;
  error?: string;
  onChange: (startTime: number | null) => void;
}

export function StartTimeCard({ startTime, error, onChange }: StartTimeCardProps) {
  const now = useCurrentTime();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{t('recruitment.start.toggle')}</Text>
          <Text variant="caption" color="textMuted">
            {t('recruitment.start.hint')}
          </Text>
        </View>
        <Toggle
          label={t('recruitment.start.toggle')}
          value={startTime !== null}
          onChange={(isOn) => onChange(isOn ? getEarliestStartTime(Date.now()) : null)}
        />
      </View>
      {startTime !== null && (
        <View className="flex-row flex-wrap gap-x-2">
          <OptionChip
            title={t('recruitment.start.day')}
            label={formatStartDay(startTime, now)}
            options={listStartDays(startTime, now).map((value) => ({
              value,
              label: formatStartDay(value, now),
            }))}
            value={startTime}
            onChange={onChange}
          />
          <OptionChip
            title={t('recruitment.start.time')}
            label={formatClockTime(startTime)}
            options={listStartTimes(startTime, now).map((value) => ({
              value,
              label: formatClockTime(value),
            }))}
            value={startTime}
            onChange={onChange}
          />
        </View>
      )}
      {error ? (
        <Text role="alert" variant="caption" color="negative">
          {error}
        </Text>
      ) : null}
    </Card>
  );
}
