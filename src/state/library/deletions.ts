import { playlistsUsing } from '../../model/playlist';
import { hasSchedule } from '../../model/status';
import { type App } from '../app';

function askToDelete(
  { services, players }: App,
  playerId: string,
  name: string,
  warnings: (string | false)[],
): Promise<boolean> {
  return services.dialogs.confirm({
    title: `Delete “${name}” from “${players.get(playerId).name}”?`,
    message: [...warnings.filter(Boolean), 'This cannot be undone.'].join(' '),
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

/** Asks first, with what a fresh look at the player shows. */
export async function deleteAsset(app: App, playerId: string, fileName: string): Promise<void> {
  const { connection, playback, assets, playlists } = app.remotes.remote(playerId);
  const [fresh, status] = await Promise.all([playlists.refresh(), connection.freshStatus()]);
  const playlistNames = playlistsUsing(fresh, fileName).map((name) => `“${name}”`);
  const isOurs = (): boolean => playback.state.takeover.file?.name === fileName;

  const isConfirmed = await askToDelete(app, playerId, fileName, [
    (isOurs() || status.currentAsset === fileName) && 'It is on the TV now.',
    playlistNames.length > 0 &&
      `It is used by ${playlistNames.join(', ')}, and will be missing there.`,
  ]);
  if (!isConfirmed) return;
  if (isOurs()) await playback.stopFile();
  await assets.remove(fileName);
}

/** Asks first, and ends Manual mode if the playlist is its cause. Answers whether it was deleted. */
export async function deletePlaylist(app: App, playerId: string, name: string): Promise<boolean> {
  const { connection, playback, playlists } = app.remotes.remote(playerId);
  const status = await connection.freshStatus();
  const isOurs = playback.state.takeover.playlist?.name === name;
  const isPlaying = isOurs || status.currentPlaylist === name;

  const isConfirmed = await askToDelete(app, playerId, name, [
    isPlaying && 'It is playing on the TV now.',
    isPlaying &&
      !hasSchedule(status.scheduledPlaylists) &&
      'The TV may go blank, so play another playlist first.',
    status.scheduledPlaylists.includes(name) &&
      'It is in the player’s schedule, so the TV may go blank when its turn comes.',
    'Its assets stay on the player.',
  ]);
  if (!isConfirmed) return false;
  if (isOurs || (isPlaying && status.mode === 'manual')) await playback.backToSignage();
  await playlists.remove(name);
  return true;
}
