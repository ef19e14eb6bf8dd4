import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { layout } from './layout';
import { Text } from './text';
import { SPACE, useColors } from './theme';
import { Touchable } from './touchable';
import { type MenuItem } from './use-menu';

/** A shortcut to a row's menu. Screen readers use the menu, so these buttons are hidden from them. */
export function SwipeRow({
  actions,
  children,
}: PropsWithChildren<{ actions: readonly MenuItem[] }>): ReactNode {
  const { accent, danger } = useColors();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, row) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(({ label, isDestructive, onPress }) => (
            <Touchable
              key={label}
              label={label}
              style={[
                layout.center,
                styles.action,
                { backgroundColor: isDestructive ? danger : accent },
              ]}
              onPress={() => {
                row.close();
                onPress();
              }}
            >
              <Text variant="label" color="onAccent">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { paddingHorizontal: SPACE.xl },
});
