import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListRow';
import { Price } from '@/components/ui/Price';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePriceCheck, type PriceCheckQuery } from '@/hooks/usePriceCheck';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { formatListingCount } from '@/lib/market/listingText';
import { formatNumber, formatPrice } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';

type Comparison = Schemas['PriceComparison'];

const TITLE_KEYS = {
  exact: 'prices.check.exact',
  same_refine: 'prices.check.sameRefine',
  neighboring_refine: 'prices.check.neighboringRefine',
} as const;

function SampleRow({
  title,
  sample,
}: {
  title: string;
  sample: Pick<Comparison, 'prices' | 'sampleSize'>;
}) {
  const { prices, sampleSize } = sample;
  const range =
    prices &&
    t('prices.check.range', { min: formatNumber(prices.min), max: formatNumber(prices.max) });
  return (
    <View className="py-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="heading" color={prices ? 'text' : 'textMuted'} className="flex-1">
          {title}
        </Text>
        {prices && <Price value={prices.median} />}
      </View>
      <Text variant="caption" color="textMuted">
        {joinFacts([formatListingCount(sampleSize), range ?? t('prices.check.tooLittleData')])}
      </Text>
    </View>
  );
}

interface PriceCheckResultsProps {
  query: PriceCheckQuery;
  isEquipment: boolean;
}

export function PriceCheckResults({ query, isEquipment }: PriceCheckResultsProps) {
  const { server, refine } = query;
  return (
    <QueryContent query={usePriceCheck(query)}>
      {({ comparisons, looseCards, referencePrice }) => (
        <View className="-mt-2.5">
          <SectionHeader title={t('prices.check.results', { server })} />
          <ListGroup>
            {comparisons
              .filter(({ kind }) => isEquipment || kind === 'exact')
              .map((sample) => (
                <SampleRow
                  key={sample.kind + sample.refine}
                  title={t(TITLE_KEYS[sample.kind], { refine: sample.refine })}
                  sample={sample}
                />
              ))}
          </ListGroup>
          {looseCards.length > 0 && (
            <>
              <SectionHeader title={t('prices.check.looseCards')} />
              <ListGroup>
                {looseCards.map((sample) => (
                  <SampleRow key={sample.item.itemId} title={sample.item.name} sample={sample} />
                ))}
              </ListGroup>
            </>
          )}
          {referencePrice !== null && (
            <View className="pt-2.5">
              <Banner
                tone="info"
                message={t(isEquipment ? 'prices.check.usual' : 'prices.check.usualPlain', {
                  refine,
                  price: formatPrice(referencePrice),
                })}
              />
            </View>
          )}
        </View>
      )}
    </QueryContent>
  );
}
