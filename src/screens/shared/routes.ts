import { type Href } from 'expo-router';

import { type Address } from '../../model/address';

type PlayerPage =
  | 'edit'
  | 'assets'
  | 'link'
  | 'now-playing'
  | 'upload'
  | 'notice'
  | 'playlists'
  | 'playlist-editor'
  | 'wifi';

export const routes = {
  newPlayer: (address?: Address): Href => ({ pathname: '/players/new', params: address }),
  find: (playerId?: string): Href => ({ pathname: '/find', params: { playerId } }),
  help: (host: string, playerId?: string): Href => ({
    pathname: '/help',
    params: { host, playerId },
  }),
  home: (playerId: string): Href => `/players/${playerId}`,
  page: (playerId: string, page: PlayerPage): Href => `/players/${playerId}/${page}`,

  // The router decodes a parameter twice, which would turn a name like "50%25" into "50%".
  playlist: (playerId: string, page: 'playlist' | 'playlist-editor', name: string): Href => ({
    pathname: `/players/${playerId}/${page}`,
    params: { name: encodeURIComponent(name) },
  }),
};
