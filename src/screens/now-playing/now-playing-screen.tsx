import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps, useIsUsable } from '../shared/for-player';
import { OnTvCard } from '../shared/on-tv-card';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';
import { FileClock } from './file-clock';
import { PlaylistPlace } from './playlist-place';
import { TransportControls } from './transport-controls';
import { VolumeControl } from './volume-control';

export const NowPlayingScreen = forPlayer(function NowPlaying({ remote }: RemoteProps): ReactNode {
  const { playerId, playback, connection } = remote;
  const { onTv, takeover } = useSnapshot(playback.state);
  const hasStatus = useSnapshot(connection.state).status !== null;
  const { run, busyWith } = useAction(playerId);
  const isManual = onTv.mode === 'manual';
  const isDisabled = !useIsUsable(remote) || !isManual || busyWith !== null;
  const canKeep =
    hasStatus && !onTv.hasSchedule && takeover.playlist !== null && takeover.file === null;
  const goHome = (): void => router.dismissTo(routes.home(playerId));

  return (
    <Screen
      title="Now Playing"
      footer={
        <>
          {isManual && (
            <Text variant="caption" color="muted" isCentered>
              Stop hands the TV back to {onTv.hasSchedule ? 'its schedule' : 'its normal playlist'}.
            </Text>
          )}
          {canKeep && (
            <Button
              label="Keep this playlist"
              kind="secondary"
              isDisabled={isDisabled}
              onPress={() => run('keep', playback.keepPlaylist, goHome)}
            />
          )}
          <Button
            label="Stop"
            icon="stop"
            isDisabled={isDisabled}
            isBusy={busyWith === 'stop'}
            onPress={() => run('stop', playback.backToSignage, goHome)}
          />
        </>
      }
    >
      <Scroll>
        <ConnectionBanner remote={remote} />
        <OnTvCard remote={remote} onTv={onTv} />
        {takeover.file ? (
          <FileClock file={takeover.file} />
        ) : (
          <PlaylistPlace remote={remote} onTv={onTv} />
        )}
        <TransportControls remote={remote} />
        <VolumeControl remote={remote} />
      </Scroll>
    </Screen>
  );
});
