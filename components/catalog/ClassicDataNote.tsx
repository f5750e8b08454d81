import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

export function ClassicDataNote() {
  return (
    <Text variant="caption" color="textMuted" className="px-6 py-1 text-center">
      {t('catalog.classic.note')}
    </Text>
  );
}
