import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { MAX_VOLUME } from '../../model/settings';
import { nullOnPlayerError } from '../../state/async';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { layout } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { SPACE } from '../../ui/theme';
import { type RemoteProps } from '../shared/for-player';
import { useErrorToast } from '../shared/use-error-toast';
import { useIsUsable } from '../shared/use-is-usable';

export function VolumeControl({ remote }: RemoteProps): ReactNode {
  const { settings } = remote;
  const { current } = useSnapshot(settings.state);
  const volume = current?.volume ?? null;
  const showError = useErrorToast(remote.playerId);
  const isUsable = useIsUsable(remote);

  // Home reads the settings. This is for when that request was lost.
  useEffect(() => {
    if (isUsable && !settings.state.current) void nullOnPlayerError(settings.refresh());
  }, [isUsable, settings]);
  if (volume === null) return null;

  return (
    <Group>
      <View style={[layout.line, styles.control]}>
        <IconButton
          label="Volume down"
          icon="volume-low"
          isDisabled={!isUsable || volume <= 0}
          onPress={() => settings.changeVolume('down').catch(showError)}
        />
        <View style={[layout.fill, styles.meter]}>
          <Meter label="Volume" text={`Volume ${volume}%`} progress={volume / MAX_VOLUME} />
        </View>
        <IconButton
          label="Volume up"
          icon="volume-high"
          isDisabled={!isUsable || volume >= MAX_VOLUME}
          onPress={() => settings.changeVolume('up').catch(showError)}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  control: { padding: SPACE.sm },
  meter: { paddingTop: SPACE.sm },
});
