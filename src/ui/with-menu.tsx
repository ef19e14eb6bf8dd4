import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { layout } from './layout';
import { useColors } from './theme';

type Props = PropsWithChildren<{ subject: string; onOpen(): void; isDisabled?: boolean }>;

/** Puts a menu button beside a row, not inside it, so that a screen reader reaches both. */
export function WithMenu({ subject, onOpen, isDisabled, children }: Props): ReactNode {
  return (
    <View style={[styles.line, { backgroundColor: useColors().surface }]}>
      <View style={layout.fill}>{children}</View>
      <IconButton
        label={`More for ${subject}`}
        icon="ellipsis-horizontal"
        color="muted"
        onPress={onOpen}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' } });
