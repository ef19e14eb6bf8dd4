import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

export function Badge({
  label,
  tone,
}: {
  label: string;
  tone: 'good' | 'caution' | 'danger';
}): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
  label: { fontWeight: '600' },
});
