import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { typeOf } from '../../model/asset';
import { IconButton } from '../../ui/icon-button';
import { SPACE } from '../../ui/theme';
import { type RemoteProps } from '../shared/for-player';
import { useAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';

/** Pause for a video, and Previous and Next for a playlist. */
export function TransportControls({ remote }: RemoteProps): ReactNode {
  const { playback } = remote;
  const { onTv, takeover, pausedItem, isBusy } = useSnapshot(playback.state);
  const { run } = useAction(remote.playerId);
  const isDisabled = !useIsUsable(remote) || isBusy;
  const isPlaylist = onTv.playlist !== null;
  // In Signage mode nothing would remind anyone of a paused TV.
  const canPause = onTv.mode === 'manual' && typeOf(onTv.file ?? '') === 'video';
  const isPaused = takeover.file ? takeover.file.pausedAt !== null : pausedItem !== null;
  if (!isPlaylist && !canPause) return null;

  return (
    <View style={styles.controls}>
      {isPlaylist && (
        <IconButton
          label="Previous"
          icon="play-skip-back"
          ground="surface"
          isDisabled={isDisabled}
          onPress={() => run('previous', () => playback.skip('previous'))}
        />
      )}
      {canPause && (
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          ground="accent"
          color="onAccent"
          isDisabled={isDisabled}
          onPress={() => run('pause', playback.togglePause)}
        />
      )}
      {isPlaylist && (
        <IconButton
          label="Next"
          icon="play-skip-forward"
          ground="surface"
          isDisabled={isDisabled}
          onPress={() => run('next', () => playback.skip('next'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xl },
});
