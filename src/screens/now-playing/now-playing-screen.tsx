import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { OnTvCard } from '../shared/on-tv-card';
import { useAction } from '../shared/use-action';
import { useGoHome } from '../shared/use-go-home';
import { useIsUsable } from '../shared/use-is-usable';
import { FileClock } from './file-clock';
import { PlaylistPlace } from './playlist-place';
import { TransportControls } from './transport-controls';
import { VolumeControl } from './volume-control';

export const NowPlayingScreen = forPlayer(function NowPlaying({ remote }: RemoteProps): ReactNode {
  const { playerId, playback, connection } = remote;
  const { onTv, takeover, pausedItem } = useSnapshot(playback.state);
  const hasStatus = useSnapshot(connection.state).status !== null;
  const { run, busyWith } = useAction(playerId);
  const isManual = onTv.mode === 'manual';
  const isDisabled = !useIsUsable(remote) || !isManual || busyWith !== null;
  const canKeep =
    hasStatus && !onTv.hasSchedule && takeover.playlist !== null && takeover.file === null;
  const goHome = useGoHome();
  const leave = (): void => goHome(playerId);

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
              isDisabled={isDisabled || pausedItem !== null}
              onPress={() => run('keep', playback.keepPlaylist, leave)}
            />
          )}
          <Button
            label="Stop"
            icon="stop"
            isDisabled={isDisabled}
            isBusy={busyWith === 'stop'}
            onPress={() => run('stop', playback.backToSignage, leave)}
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
