import isEqual from 'fast-deep-equal';
import { proxy } from 'valtio';

import {
  isSameName,
  type Playlist,
  type PlaylistItem,
  playlistNameProblem,
  playTheSame,
} from '../../model/playlist';
import { UserError } from '../../model/user-error';
import { isUnanswered } from '../../player/player-error';
import { type Dialogs } from '../../services';
import { type Remote } from '../remote';

export type PlaylistDraft = {
  /** The playlist on the player that this draft saves into, once there is one. */
  state: { name: string | null };
  /** Whether a playlist on the player is this draft's own, so that its name is no clash. */
  owns(playlist: Playlist): boolean;
  /** Answers the name as stored, or null if the user chose not to overwrite. */
  save(name: string, items: readonly PlaylistItem[]): Promise<string | null>;
};

/** One sitting in the Playlist Editor. Its save can be repeated after any failure. */
export function createPlaylistDraft(
  { connection, playlists }: Remote,
  dialogs: Dialogs,
  opened: Playlist | null,
): PlaylistDraft {
  const state = proxy({ name: opened?.name ?? null });
  const sentItems: (readonly PlaylistItem[])[] = [];
  let unansweredCreate: string | null = null;

  function owns({ name, items }: Playlist): boolean {
    if (state.name !== null) return name === state.name;
    return unansweredCreate !== null && isSameName(name, unansweredCreate) && items.length === 0;
  }

  /** The player empties an existing playlist of the same name, and still reports success. */
  async function create(name: string, fresh: Playlist[]): Promise<string> {
    const leftover = fresh.find(
      (playlist) =>
        owns(playlist) && isSameName(playlist.name, name) && playlist.items.length === 0,
    );
    if (leftover) return leftover.name;
    const problem = playlistNameProblem(name, fresh);
    if (problem) throw new UserError(problem);
    try {
      return await connection.command((client) => client.createPlaylist(name));
    } catch (error) {
      if (isUnanswered(error)) unansweredCreate = name;
      throw error;
    }
  }

  function isAsWeLeftIt({ items }: Playlist): boolean {
    return (
      isEqual(items, opened?.items ?? []) || sentItems.some((sent) => playTheSame(items, sent))
    );
  }

  /** The name to save the rows under, after asking about anything that happened elsewhere. */
  async function claim(name: string, fresh: Playlist[]): Promise<string | null> {
    const current = fresh.find(owns);
    if (current && isAsWeLeftIt(current)) return name;
    if (current) {
      const overwrite = await dialogs.confirm({
        title: `Overwrite “${name}”?`,
        message: 'It has changed on the player since you opened it. Saving replaces those changes.',
        confirmLabel: 'Overwrite',
        isDestructive: true,
      });
      return overwrite ? name : null;
    }
    const recreate = await dialogs.confirm({
      title: `Create “${name}” again?`,
      message: 'It has been deleted from the player since you opened it.',
      confirmLabel: 'Create',
    });
    // The question may have been up for a while, so the list is fetched again.
    return recreate ? create(name, await playlists.refresh()) : null;
  }

  async function save(typedName: string, items: readonly PlaylistItem[]): Promise<string | null> {
    const fresh = await playlists.refresh();
    const name =
      state.name === null ? await create(typedName, fresh) : await claim(state.name, fresh);
    if (name === null) return null;
    state.name = name;
    sentItems.push(items);
    await playlists.saveItems(name, items);
    return name;
  }

  return { state, owns, save: (name, items) => playlists.inTurn(() => save(name, items)) };
}
