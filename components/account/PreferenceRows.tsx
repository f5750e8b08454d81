import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { t } from '@/lib/i18n';
import { updatePreferences, usePreferences, type Preferences } from '@/stores/preferences';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: { value: Preferences[Name]; label: string }[];
}

function PreferenceRow<Name extends keyof Preferences>(props: PreferenceRowProps<Name>) {
  const { name, icon, title, options } = props;
  const value = usePreferences((preferences) => preferences[name]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(nextValue) => updatePreferences({ [name]: nextValue })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ThemeRow() {
  return (
    <PreferenceRow
      name="theme"
      icon="contrast-outline"
      title={t('account.theme.title')}
      options={[
        { value: 'system', label: t('account.followPhone') },
        { value: 'light', label: t('account.theme.light') },
        { value: 'dark', label: t('account.theme.dark') },
      ]}
    />
  );
}

export function LanguageRow() {
  return (
    <PreferenceRow
      name="language"
      icon="language-outline"
      title={t('account.language')}
      // Each language is named in itself, so that its speakers can find it.
      options={[
        { value: 'system', label: t('account.followPhone') },
        { value: 'en', label: 'English' },
        { value: 'ko', label: '한국어' },
      ]}
    />
  );
}
