import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

interface CatalogContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a bundled query's data, or its loading or error state. Being offline changes nothing. */
export function CatalogContent<Data>({ query, children }: CatalogContentProps<Data>) {
  useAnnouncement(query.isError ? t('catalog.loadError.title') : undefined);
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return (
      <View className="flex-1 overflow-hidden px-gutter pt-2">
        <Skeleton count={6} />
      </View>
    );
  }
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon="alert-circle-outline"
        title={t('catalog.loadError.title')}
        message={t('catalog.loadError.message')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    </View>
  );
}
