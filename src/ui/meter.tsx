import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

type Props = { label: string; text: string; progress: number | null };

/** A changing figure, under a bar when the whole is known. */
export function Meter({ label, text, progress }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      {progress !== null && <ProgressBar label={label} progress={progress} />}
      <Text variant="label" color="muted" isCentered style={styles.figure}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
