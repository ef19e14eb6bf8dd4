import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { MAX_VOLUME } from '../../model/settings';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { layout } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { SPACE } from '../../ui/theme';
import { type RemoteProps, useIsUsable } from '../shared/for-player';
import { useAction } from '../shared/use-action';

export function VolumeControl({ remote }: RemoteProps): ReactNode {
  const volume = useSnapshot(remote.settings.state).current?.volume ?? null;
  const { run } = useAction(remote.playerId);
  const isUsable = useIsUsable(remote);
  if (volume === null) return null;

  return (
    <Group>
      <View style={[layout.line, styles.control]}>
        <IconButton
          label="Volume down"
          icon="volume-low"
          isDisabled={!isUsable || volume <= 0}
          onPress={() => run('down', () => remote.settings.changeVolume('down'))}
        />
        <View style={[layout.fill, styles.meter]}>
          <Meter label="Volume" text={`Volume ${volume}%`} progress={volume / MAX_VOLUME} />
        </View>
        <IconButton
          label="Volume up"
          icon="volume-high"
          isDisabled={!isUsable || volume >= MAX_VOLUME}
          onPress={() => run('up', () => remote.settings.changeVolume('up'))}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  control: { padding: SPACE.sm },
  meter: { paddingTop: SPACE.sm },
});
