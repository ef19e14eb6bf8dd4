import { memo, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { formatDuration, formatPlaylistFacts } from '../../model/format';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../shared/connection-banner';
import { type RemoteProps } from '../shared/for-player';
import { ListPlaceholder } from '../shared/list-placeholder';
import { ListSummary } from '../shared/list-summary';
import { PlaylistItemRow } from '../shared/playlist-item-row';
import { useRefreshAction } from '../shared/use-action';

type Props = RemoteProps & { name: string };

/** Kept apart from the buttons, so that a busy button redraws no row. */
export const PlaylistItems = memo(function PlaylistItems({ remote, name }: Props): ReactNode {
  const { playerId, playlists, playback, assets } = remote;
  const playlist = useSnapshot(playlists.state).items.find((each) => each.name === name);
  const { onTv } = useSnapshot(playback.state);
  const refresh = useRefreshAction(playerId, () =>
    Promise.all([playlists.refresh(), assets.refresh()]),
  );
  const items = playlist?.items ?? [];

  return (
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
  );
});
