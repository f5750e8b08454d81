import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { MonsterRow } from '@/components/catalog/MonsterRow';
import { ResultList } from '@/components/catalog/ResultList';
import { TraitFilterChip } from '@/components/catalog/TraitFilterChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ELEMENTS, RACES, SIZES } from '@/lib/catalog/labels';
import { searchMonsters, type MonsterFilters } from '@/lib/catalog/search';
import type { Monster } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatNumber } from '@/lib/numberFormat';

interface MonsterResultsProps {
  monsters: Monster[];
  query: string;
  filters: MonsterFilters;
  onChangeFilters: (filters: MonsterFilters) => void;
  onClearQuery: () => void;
}

export function MonsterResults(props: MonsterResultsProps) {
  const { monsters, query, filters, onChangeFilters, onClearQuery } = props;
  const navigation = useNavigation();
  const results = useMemo(
    () => searchMonsters(monsters, query, filters),
    [monsters, query, filters],
  );
  const openMonster = useCallback(
    (monster: Monster) => navigation.navigate('Monster', { monsterId: monster.id }),
    [navigation],
  );

  const filterControls = (
    <ChipRow>
      <TraitFilterChip
        title={t('catalog.filters.element')}
        values={ELEMENTS}
        getLabel={(element) => t(`catalog.elements.${element}`)}
        value={filters.element}
        onChange={(element) => onChangeFilters({ ...filters, element })}
      />
      <TraitFilterChip
        title={t('catalog.filters.race')}
        values={RACES}
        getLabel={(race) => t(`catalog.races.${race}`)}
        value={filters.race}
        onChange={(race) => onChangeFilters({ ...filters, race })}
      />
      <TraitFilterChip
        title={t('catalog.filters.size')}
        values={SIZES}
        getLabel={(size) => t(`catalog.sizes.${size}`)}
        value={filters.size}
        onChange={(size) => onChangeFilters({ ...filters, size })}
      />
      <Chip
        label={t('catalog.monster.mvp')}
        isSelected={filters.isMvpOnly}
        onPress={() => onChangeFilters({ ...filters, isMvpOnly: !filters.isMvpOnly })}
      />
    </ChipRow>
  );

  return (
    <ResultList
      rows={results}
      renderRow={(monster) => <MonsterRow monster={monster} onSelect={openMonster} />}
      filterControls={filterControls}
      countLabel={t('catalog.search.monsterCount', {
        count: results.length,
        total: formatNumber(results.length),
      })}
      emptyTitle={t('catalog.search.noMonsters')}
      onClearFilters={Object.values(filters).some(Boolean) ? () => onChangeFilters({}) : undefined}
      onClearQuery={onClearQuery}
    />
  );
}
