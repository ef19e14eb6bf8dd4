import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';

export type Action = { label: string; onPress(): void };

type Props = {
  actions: readonly (Action | false)[];
  /** Added to each label for screen readers, where several rows offer the same actions. */
  subject?: string;
};

/** A line of quiet actions under a message. */
export function TextButtons({ actions, subject }: Props): ReactNode {
  return (
    <View style={[layout.wrappingLine, styles.line]}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, onPress }) => (
          <Touchable
            key={label}
            label={subject ? `${label} ${subject}` : label}
            onPress={() => onPress()}
            style={styles.button}
          >
            <Text variant="label" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.xl },
  button: { justifyContent: 'center', maxWidth: '100%' },
});
