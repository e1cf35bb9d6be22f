import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { space, useTheme } from '../../context/theme.js';
import { Button } from './button.js';
import { LoadingState } from './loadingState.js';
import { QueryState } from './queryState.js';

const idOf = (item) => item.id;

/**
 * What `usePagedList` gives as one list, with pull to refresh and the next page on nearing
 * the end. `items` replaces the query's own.
 */
export function PagedList({ query, items = query.items, header, empty, contentStyle, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = query;

  async function refresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  const more = isFetching ? (
    <LoadingState size="small" />
  ) : (
    <Button variant="ghost" label={t('showMore')} onPress={() => fetchNextPage()} />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      // By default the list holds its place when a row is added on top, which hides the new row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, ...contentStyle }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
});
