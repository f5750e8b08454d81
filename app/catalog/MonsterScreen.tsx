import type { ScreenProps } from '@/app/navigation/stack';
import { CatalogContent } from '@/components/catalog/CatalogContent';
import { MonsterDetails } from '@/components/catalog/MonsterDetails';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMonster } from '@/hooks/useCatalog';
import { t } from '@/lib/i18n';

export function MonsterScreen({ route, navigation }: ScreenProps<'Monster'>) {
  const monsterQuery = useMonster(route.params.monsterId);
  return (
    <Screen title={t('catalog.monster.title')} tone="surface">
      <CatalogContent query={monsterQuery}>
        {(monster) =>
          monster ? (
            <MonsterDetails monster={monster} />
          ) : (
            <EmptyState
              icon="paw-outline"
              title={t('catalog.monster.notFound')}
              message={t('catalog.monster.notFoundHint')}
              action={{
                label: t('catalog.monster.browse'),
                onPress: () => navigation.popTo('Home', { screen: 'Database' }),
              }}
            />
          )
        }
      </CatalogContent>
    </Screen>
  );
}
