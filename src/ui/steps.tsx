import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from './group';
import { layout } from './layout';
import { Text } from './text';
import { SPACE } from './theme';

/** Numbered things to do. */
export function Steps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Group>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="label" color="muted">
            {index + 1}
          </Text>
          <Text variant="detail" style={layout.fill}>
            {step}
          </Text>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
});
