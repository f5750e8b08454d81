import { useDeferredValue, useState } from 'react';

import { CatalogContent } from '@/components/catalog/CatalogContent';
import { ItemResults } from '@/components/catalog/ItemResults';
import { MonsterResults } from '@/components/catalog/MonsterResults';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useItemIndex, useMonsterIndex } from '@/hooks/useCatalog';
import type { ItemFilters, MonsterFilters } from '@/lib/catalog/search';
import { t } from '@/lib/i18n';

const SECTIONS = ['items', 'monsters'] as const;

export function DatabaseScreen() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('items');
  const [query, setQuery] = useState('');
  const [itemFilters, setItemFilters] = useState<ItemFilters>({});
  const [monsterFilters, setMonsterFilters] = useState<MonsterFilters>({});
  const itemsQuery = useItemIndex();
  const monstersQuery = useMonsterIndex();
  // The field shows each keystroke before the list follows it.
  const searchProps = { query: useDeferredValue(query), onClearQuery: () => setQuery('') };

  const header = (
    <>
      <SearchField
        placeholder={t(`catalog.search.${section}`)}
        value={query}
        onChangeText={setQuery}
      />
      <SegmentedControl
        label={t('catalog.sections.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`catalog.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.database')} header={header}>
      {section === 'items' ? (
        <CatalogContent query={itemsQuery}>
          {(items) => (
            <ItemResults
              items={items}
              filters={itemFilters}
              onChangeFilters={setItemFilters}
              {...searchProps}
            />
          )}
        </CatalogContent>
      ) : (
        <CatalogContent query={monstersQuery}>
          {(monsters) => (
            <MonsterResults
              monsters={monsters}
              filters={monsterFilters}
              onChangeFilters={setMonsterFilters}
              {...searchProps}
            />
          )}
        </CatalogContent>
      )}
    </TabScreen>
  );
}
