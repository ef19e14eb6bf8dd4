import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupSlot } from './group';
import { SPACE } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

type Props<Item> = {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  empty: ReactElement;
  onRefresh?: () => Promise<void>;
};

export function List<Item>({
  items,
  keyOf,
  renderRow,
  header,
  empty,
  onRefresh,
}: Props<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <GroupSlot isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupSlot>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh(onRefresh)}
      // By default, a row added at the top would stay out of sight above the others.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
