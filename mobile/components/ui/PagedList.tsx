import { useCallback, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Pages } from '../../hooks/useServerData';
import { BottomInset, COLUMN } from './Screen';
import { LoadFailure, Skeleton } from './States';

interface Props<Item> {
  pages: Pages<Item>;
  renderRow(item: Item): ReactNode;
  top?: ReactNode;
  empty: ReactNode;
  urgent?: boolean;
}

const keyOf = ({ id }: { id: string | number }): string => String(id);

export function PagedList<Item extends { id: string | number }>({
  pages,
  renderRow,
  top,
  empty,
  urgent,
}: Props<Item>): ReactNode {
  const { items, error, loading, loadMore, reload } = pages;
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View className={`${COLUMN} px-4 pb-3`}>{renderRow(item)}</View>,
    [renderRow]
  );
  const failure = <LoadFailure error={error} onRetry={reload} urgent={urgent} />;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={2}
      onRefresh={reload}
      refreshing={false}
      windowSize={7}
      maxToRenderPerBatch={6}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      ListHeaderComponent={<View className={`${COLUMN} gap-3 px-4 pb-3 pt-4`}>{top}</View>}
      ListFooterComponent={
        <View className={`${COLUMN} px-4 pb-4`}>
          {failure}
          {!error && (!items || (loading && items.length > 10)) && (
            <Skeleton rows={items ? 1 : 3} />
          )}
          {!error && items?.length === 0 && empty}
          <BottomInset />
        </View>
      }
    />
  );
}
