import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatCount, formatFacts, formatPlaylistFacts } from '../../model/format';
import { type Playlist } from '../../model/playlist';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { layout } from '../../ui/layout';
import { List } from '../../ui/list';
import { Chevron, PressableRow } from '../../ui/row';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { ListPlaceholder } from '../shared/list-placeholder';
import { ListSummary } from '../shared/list-summary';
import { PlayerScreen } from '../shared/player-screen';
import { routes } from '../shared/routes';
import { useRefreshAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';

export const PlaylistsScreen = forPlayer(function Playlists({ remote }: RemoteProps): ReactNode {
  const { playerId, playlists, playback } = remote;
  const { items } = useSnapshot(playlists.state);
  const { onTv } = useSnapshot(playback.state);
  const isUsable = useIsUsable(remote);
  const refresh = useRefreshAction(playerId, playlists.refresh);
  useRefreshOnOpen(remote, playlists);

  return (
    <PlayerScreen
      remote={remote}
      title="Playlists"
      footer={
        <Button
          label="Create playlist"
          icon="add"
          isDisabled={!isUsable}
          onPress={() => router.navigate(routes.page(playerId, 'playlist-editor'))}
        />
      }
    >
      <List
        items={items}
        keyOf={(playlist) => playlist.name}
        renderRow={(playlist) => (
          <PlaylistRow
            remote={remote}
            playlist={playlist}
            isPlaying={playlist.name === onTv.playlist}
          />
        )}
        onRefresh={refresh}
        header={
          <>
            <ConnectionBanner remote={remote} />
            {items.length > 0 && (
              <ListSummary
                remote={remote}
                list="playlists"
                summary={formatCount(items.length, 'playlist')}
              />
            )}
          </>
        }
        empty={
          <ListPlaceholder remote={remote} list="playlists">
            <EmptyState
              icon="albums-outline"
              title="No playlists"
              message="A playlist shows several assets in turn, over and over."
            />
          </ListPlaceholder>
        }
      />
    </PlayerScreen>
  );
});

type RowProps = RemoteProps & { playlist: Playlist; isPlaying: boolean };

const PlaylistRow = memo(function PlaylistRow({
  remote,
  playlist,
  isPlaying,
}: RowProps): ReactNode {
  const facts = formatPlaylistFacts(playlist.items.length, playlist.totalSec);
  return (
    <PressableRow
      title={playlist.name}
      detail={facts}
      spokenDetail={formatFacts(isPlaying && 'Playing', facts)}
      leading={<IconTile icon="albums" />}
      trailing={
        <View style={layout.line}>
          {isPlaying && <Badge label="Playing" tone="good" />}
          <Chevron />
        </View>
      }
      onPress={() => router.navigate(routes.playlist(remote.playerId, 'playlist', playlist.name))}
    />
  );
});
