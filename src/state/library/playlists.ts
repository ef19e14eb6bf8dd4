import pLimit from 'p-limit';

import { type Playlist, type PlaylistItem, playlistOf } from '../../model/playlist';
import { type Database } from '../../storage/database';
import { loadPlaylists, replacePlaylists } from '../../storage/playlists';
import { ignoreMissing, nullOnPlayerError } from '../async';
import { type Connection } from '../connection/connection';
import { createSavedList, type ListState } from './saved-list';

export type Playlists = {
  state: ListState<Playlist>;
  refresh(): Promise<Playlist[]>;
  /** Saves take turns, so that the list that one has checked is not changed by another. */
  inTurn<Result>(save: () => Promise<Result>): Promise<Result>;
  saveItems(name: string, items: readonly PlaylistItem[]): Promise<void>;
  remove(name: string): Promise<void>;
};

export function createPlaylists(
  database: Database,
  playerId: string,
  connection: Connection,
): Playlists {
  const { state, refresh, set } = createSavedList({
    saved: loadPlaylists(database, playerId),
    save: (playlists) => replacePlaylists(database, playerId, playlists),
    fetch: () => connection.read((client) => client.listPlaylists()),
  });

  return {
    state,
    refresh,
    inTurn: pLimit(1),
    async saveItems(name, items) {
      await connection.command((client) => client.savePlaylistItems(name, items));
      const saved = playlistOf(name, items);
      const isListed = state.items.some((playlist) => playlist.name === name);
      set(
        isListed
          ? state.items.map((each) => (each.name === name ? saved : each))
          : [...state.items, saved],
      );
      // The next edit starts from the rows as the player wrote them.
      void nullOnPlayerError(refresh());
    },
    async remove(name) {
      await connection.command((client) => client.deletePlaylist(name)).catch(ignoreMissing);
      set(state.items.filter((playlist) => playlist.name !== name));
    },
  };
}
