import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { formatDuration, formatPlaylistFacts } from '../../model/format';
import { hasSomethingToShow } from '../../model/playlist';
import { useApp } from '../../state/app';
import { deletePlaylist } from '../../state/library/deletions';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps, useIsUsable } from '../shared/for-player';
import { ListPlaceholder } from '../shared/list-placeholder';
import { ListSummary } from '../shared/list-summary';
import { PlayerScreen } from '../shared/player-screen';
import { PlaylistItemRow } from '../shared/playlist-item-row';
import { routes } from '../shared/routes';
import { useAction, useRefreshAction } from '../shared/use-action';

export const PlaylistDetailScreen = forPlayer(function PlaylistDetail({
  remote,
}: RemoteProps): ReactNode {
  const { playerId, playlists, playback, assets } = remote;
  const { name } = useLocalSearchParams<{ name: string }>();
  const { dialogs } = useApp().services;
  const playlist = useSnapshot(playlists.state).items.find((each) => each.name === name);
  const listed = useSnapshot(assets.state);
  const { onTv } = useSnapshot(playback.state);
  const { run, busyWith } = useAction(playerId);
  const refresh = useRefreshAction(playerId, () =>
    Promise.all([playlists.refresh(), assets.refresh()]),
  );
  const isDisabled = !useIsUsable(remote) || !playlist || busyWith !== null;
  const items = playlist?.items ?? [];
  // With nothing to show, the playlist would leave the TV black.
  const canPlay = listed.isLoaded ? hasSomethingToShow(items, listed.items) : items.length > 0;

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
                () => deletePlaylist(remote, dialogs, name),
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
      <List
        items={items}
        keyOf={(item) => String(item.order)}
        renderRow={(item) => (
          <PlaylistItemRow
            remote={remote}
            fileName={item.fileName}
            trailing={<Text color="muted">{formatDuration(item.durationSec)}</Text>}
          />
        )}
        onRefresh={refresh}
        header={
          <>
            <ConnectionBanner remote={remote} />
            {onTv.playlist === name && <Badge label="Playing" tone="good" />}
            {playlist && (
              <ListSummary
                remote={remote}
                list="playlists"
                summary={formatPlaylistFacts(items.length, playlist.totalSec)}
              />
            )}
          </>
        }
        empty={
          <ListPlaceholder remote={remote} list="playlists">
            {playlist ? (
              <EmptyState
                icon="albums-outline"
                title="This playlist is empty"
                message="Edit it to add assets."
              />
            ) : (
              <EmptyState
                icon="albums-outline"
                title="This playlist is gone"
                message="It is no longer on the player."
              />
            )}
          </ListPlaceholder>
        }
      />
    </PlayerScreen>
  );
});
