import { View } from 'react-native';

import { ServerPicker } from '@/components/navigation/ServerSwitch';
import { StartTimeCard } from '@/components/recruitment/StartTimeCard';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';
import { getKindOptions, getPurposeOptions } from '@/lib/recruitment/recruit';
import {
  SLOT_RANGE,
  type RecruitForm,
  type RecruitFormErrors,
} from '@/lib/recruitment/recruitForm';

interface RecruitFieldsProps {
  form: RecruitForm;
  errors: RecruitFormErrors;
  onChange: (changes: Partial<RecruitForm>) => void;
}

export function RecruitFields({ form, errors, onChange }: RecruitFieldsProps) {
  function bindTextField(name: 'title' | 'contactName' | 'minLevel' | 'maxLevel') {
    return {
      label: t(`recruitment.form.${name}`),
      value: form[name],
      error: errors[name],
      onChangeText: (text: string) => onChange({ [name]: text }),
    };
  }

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SegmentedControl
            label={t('recruitment.form.kind')}
            options={getKindOptions()}
            value={form.kind}
            onChange={(kind) => onChange({ kind })}
          />
        </View>
        <View className="flex-1">
          <ServerPicker value={form.server} onChange={(server) => onChange({ server })} />
        </View>
      </View>
      <Card>
        <TextField
          {...bindTextField('title')}
          placeholder={t(`recruitment.form.titlePlaceholders.${form.kind}`)}
        />
        <TextField
          {...bindTextField('contactName')}
          hint={t('recruitment.form.contactHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <View>
          <Text variant="label">{t('recruitment.form.purpose')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {getPurposeOptions().map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === form.purpose}
                onPress={() => onChange({ purpose: value })}
              />
            ))}
          </View>
        </View>
        <View className="flex-row gap-2.5">
          {(['minLevel', 'maxLevel'] as const).map((name) => (
            <TextField
              key={name}
              {...bindTextField(name)}
              inputMode="numeric"
              selectTextOnFocus
              className="flex-1"
            />
          ))}
        </View>
        <Stepper
          label={t('recruitment.form.slots')}
          value={form.slots}
          {...SLOT_RANGE}
          onChange={(slots) => onChange({ slots })}
        />
      </Card>
      <StartTimeCard
        startTime={form.startsAt}
        error={errors.startsAt}
        onChange={(startsAt) => onChange({ startsAt })}
      />
    </>
  );
}
