import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { t } from '@/lib/i18n';

const BENEFITS = [
  { name: 'alerts', icon: 'notifications-outline' },
  { name: 'community', icon: 'people-outline' },
  { name: 'saves', icon: 'cloud-done-outline' },
] as const;

export function MemberBenefits() {
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
