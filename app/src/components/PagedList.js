import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnReturn } from '../hooks/useOnReturn';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, layout, space } from '../styles/theme';
import { Notice } from './Notice';
import { EmptyState, QueryView } from './States';

const idOf = (item) => item.id;

/** The list of a `pagedQuery` endpoint. `renderItem` takes the item; `empty` is props for EmptyState. */
export function PagedList({ query, renderItem, keyOf = idOf, empty, header }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  const pull = usePullToRefresh(refetch);
  useOnReturn(() => query.isUninitialized || refetch());
  const retry = {
    title: 'Retry',
    onPress: () => (query.isFetchNextPageError ? fetchNextPage() : refetch()),
  };
  return (
    <QueryView query={query}>
      {() => (
        <FlashList
          {...pull}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <View style={[layout.column, styles.item]}>{renderItem(item)}</View>
          )}
          onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header && <View style={[layout.column, styles.item]}>{header}</View>}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            <View style={[layout.column, styles.footer]}>
              {query.isFetchingNextPage && (
                <ActivityIndicator aria-label="Loading more" color={colors.action} />
              )}
              {!isFetching && <Notice tone="danger" message={error?.message} actions={[retry]} />}
            </View>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingTop: space.md },
  footer: { padding: space.lg },
});
