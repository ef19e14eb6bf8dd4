import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type HealthState, type Obstacle } from '../../state/connection/health';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type ColorName, RADIUS, useColors } from '../../ui/theme';

type Status = { word: string; color: ColorName };

const BY_REACHABILITY: Record<HealthState['reachability'], Status> = {
  online: { word: 'Online', color: 'good' },
  offline: { word: 'Offline', color: 'danger' },
  unknown: { word: 'Unknown', color: 'muted' },
};

const OBSTACLE_WORDS: Record<Obstacle, string> = {
  'wrong-credentials': 'Login refused',
  'password-missing': 'Password needed',
  'not-a-player': 'Not a player',
  'other-player': 'Different player',
};

export function statusOf({ reachability, obstacle }: HealthState): Status {
  return obstacle
    ? { word: OBSTACLE_WORDS[obstacle], color: 'caution' }
    : BY_REACHABILITY[reachability];
}

/** The status dot, its word, and a detail beside them. */
export function ConnectionStatus({
  status,
  detail,
}: {
  status: Status;
  detail: string;
}): ReactNode {
  return (
    <View style={layout.wrappingLine}>
      <View style={[layout.line, layout.shrink]}>
        <View style={[styles.dot, { backgroundColor: useColors()[status.color] }]} />
        <Text variant="label" color={status.color} style={layout.shrink}>
          {status.word}
        </Text>
      </View>
      <Text variant="caption" color="muted" style={layout.shrink}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: RADIUS.pill } });
