import { playlistsUsing } from '../../model/playlist';
import { type Dialogs } from '../../services';
import { type Remote } from '../remote';

function askToDelete(
  dialogs: Dialogs,
  name: string,
  warnings: (string | false)[],
): Promise<boolean> {
  return dialogs.confirm({
    title: `Delete “${name}”?`,
    message: [...warnings.filter(Boolean), 'This cannot be undone.'].join(' '),
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

/** Asks first, with what a fresh look at the player shows. Answers whether the asset was deleted. */
export async function deleteAsset(
  remote: Remote,
  dialogs: Dialogs,
  fileName: string,
): Promise<boolean> {
  const { connection, playback, assets, playlists } = remote;
  const [fresh, status] = await Promise.all([playlists.refresh(), connection.freshStatus()]);
  const users = playlistsUsing(fresh, fileName).map((name) => `“${name}”`);
  const isOurs = (): boolean => playback.state.takeover.file?.name === fileName;

  const isConfirmed = await askToDelete(dialogs, fileName, [
    (isOurs() || status.currentAsset === fileName) && 'It is on the TV now.',
    users.length > 0 && `It is used by ${users.join(', ')}, and will be missing there.`,
  ]);
  if (!isConfirmed) return false;
  if (isOurs()) await playback.stopFile();
  await assets.remove(fileName);
  return true;
}

/** Asks first. A playlist that was started by hand gives the screen back before it goes. */
export async function deletePlaylist(
  remote: Remote,
  dialogs: Dialogs,
  name: string,
): Promise<boolean> {
  const { connection, playback, playlists } = remote;
  const status = await connection.freshStatus();
  const isOurs = playback.state.takeover.playlist?.name === name;
  const isPlaying = isOurs || status.currentPlaylist === name;

  const isConfirmed = await askToDelete(dialogs, name, [
    isPlaying && 'It is playing on the TV now.',
    status.scheduledPlaylists.includes(name) &&
      'It is in the player’s schedule, so the TV may go blank when its turn comes.',
    'Its assets stay on the player.',
  ]);
  if (!isConfirmed) return false;
  if (isOurs || (isPlaying && status.mode === 'manual')) await playback.backToSignage();
  await playlists.remove(name);
  return true;
}
