import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { hasSomethingToShow } from '../../model/playlist';
import { useApp } from '../../state/app';
import { deletePlaylist } from '../../state/library/deletions';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';
import { PlaylistItems } from './playlist-items';

export const PlaylistDetailScreen = forPlayer(function PlaylistDetail({
  remote,
}: RemoteProps): ReactNode {
  const { playerId, playlists, playback, assets } = remote;
  const { name } = useLocalSearchParams<{ name: string }>();
  const app = useApp();
  const playlist = useSnapshot(playlists.state).items.find((each) => each.name === name);
  const listed = useSnapshot(assets.state);
  const { run, busyWith } = useAction(playerId);
  // The asset list decides which rows are missing.
  useRefreshOnOpen(remote, assets);
  const isDisabled = !useIsUsable(remote) || !playlist || busyWith !== null;
  const items = playlist?.items ?? [];
  // With nothing to show, the playlist would leave the TV black.
  const canPlay = hasSomethingToShow(items, listed.isLoaded ? listed.items : null);

  return (
    <PlayerScreen
      remote={remote}
      title={name}
      headerActions={
        <>
          <IconButton
            label="Delete playlist"
            icon="trash-outline"
            isDisabled={isDisabled}
            onPress={() =>
              run(
                'delete',
                () => deletePlaylist(app, playerId, name),
                (isDeleted) => isDeleted && router.back(),
              )
            }
          />
          <IconButton
            label="Edit playlist"
            icon="create-outline"
            isDisabled={isDisabled}
            onPress={() => router.navigate(routes.playlist(playerId, 'playlist-editor', name))}
          />
        </>
      }
      footer={
        <Button
          label="Play on TV"
          icon="play"
          isDisabled={isDisabled || !canPlay}
          isBusy={busyWith === 'play'}
          onPress={() =>
            run(
              'play',
              () => playback.playPlaylist(name),
              () => router.navigate(routes.page(playerId, 'now-playing')),
            )
          }
        />
      }
    >
      <PlaylistItems remote={remote} name={name} />
    </PlayerScreen>
  );
});
