import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from './theme';

type SlotProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row's share of a rounded group. A long list draws only the slots in view. */
export function GroupSlot({ isFirst, isLast, children }: SlotProps): ReactNode {
  const { surface, separator } = useColors();
  return (
    <View
      style={[
        styles.slot,
        { backgroundColor: surface, borderColor: separator },
        isFirst && styles.first,
        isLast ? styles.last : styles.divided,
      ]}
    >
      {children}
    </View>
  );
}

export function Group({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupSlot key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupSlot>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth },
});
