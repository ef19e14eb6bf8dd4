import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { type OnTv } from '../../model/on-tv';
import { placesOf } from '../../model/playlist';
import { Meter } from '../../ui/meter';
import { type RemoteProps } from '../shared/for-player';

export function PlaylistPlace({ remote, onTv }: RemoteProps & { onTv: OnTv }): ReactNode {
  const playlist = useSnapshot(remote.playlists.state).items.find(
    (each) => each.name === onTv.playlist,
  );
  if (!playlist || onTv.file === null) return null;
  const places = placesOf(playlist, onTv.file);
  const [first] = places;
  if (first === undefined) return null;

  const count = playlist.items.length;
  return (
    <Meter
      label="Place in the playlist"
      text={`Item ${places.join(' or ')} of ${count}`}
      progress={places.length === 1 ? first / count : null}
    />
  );
}
