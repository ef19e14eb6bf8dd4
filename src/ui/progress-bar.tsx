import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from './theme';

export function percentOf(progress: number): number {
  return Math.floor(Math.min(1, Math.max(0, progress)) * 100);
}

export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const { separator, accent } = useColors();
  const percent = percentOf(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: separator }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
