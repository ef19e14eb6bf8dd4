import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { headlineOf } from '../../model/on-tv';
import { Icon } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { Screen, type ScreenProps } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { type RemoteProps } from './for-player';
import { routes } from './routes';

/** A screen with a reminder bar on top for as long as its TV is in Manual mode. */
export function PlayerScreen({
  remote,
  children,
  ...screen
}: RemoteProps & ScreenProps): ReactNode {
  return (
    <Screen {...screen}>
      <ManualBar remote={remote} />
      {children}
    </Screen>
  );
}

function ManualBar({ remote }: RemoteProps): ReactNode {
  const { onTv } = useSnapshot(remote.playback.state);
  const backgroundColor = useColors().cautionSoft;
  if (onTv.mode !== 'manual') return null;

  const label = `On the TV: ${headlineOf(onTv)}`;
  return (
    <Touchable
      label={label}
      accessibilityHint="Opens Now Playing"
      onPress={() => router.navigate(routes.page(remote.playerId, 'now-playing'))}
      style={[layout.line, styles.bar, { backgroundColor }]}
    >
      <Icon name="radio-outline" color="caution" />
      <Text variant="label" color="caution" numberOfLines={2} style={layout.fill}>
        {label}
      </Text>
      <Icon name="chevron-forward" color="caution" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
});
