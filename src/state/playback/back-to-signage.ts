import { modeOf } from '../../model/on-tv';
import { hasSomethingToShow } from '../../model/playlist';
import { type PlayerStatus } from '../../model/status';
import { isSettling, playlistKept, START_GRACE_MS } from '../../model/takeover';
import { UserError } from '../../model/user-error';
import { playlistForRestart, wayBack } from '../../model/way-back';
import { delay, nullOnPlayerError } from '../async';
import { type Connection } from '../connection/connection';
import { sendNormalPlaylist, sendPlaylistPlay, sendPlaylistStop, stopOwnFile } from './commands';
import { type TakeoverKeeper } from './takeover-keeper';

const START_CHECK_INTERVAL_MS = 500;
/** The time that a playlist is given to start again when status, naming it already, cannot tell. */
const BLIND_START_MS = 4_000;

export async function backToSignage(connection: Connection, keeper: TakeoverKeeper): Promise<void> {
  await stopOwnFile(keeper);
  if (modeOf(connection.state.status, keeper.current(), Date.now()) === 'signage') return;

  const status = await statusOnceStarted(connection, keeper);
  const way = wayBack(status, keeper.current(), Date.now());
  switch (way.step) {
    case 'stop':
      return sendPlaylistStop(keeper, way.playlist);
    case 'restart-schedule':
      return restartSchedule(connection, keeper, status);
    case 'play-previous':
      return playPrevious(connection, keeper, way.playlist);
    case 'keep-playing':
      return keeper.change(playlistKept);
    case 'nothing':
      return;
  }
}

/** Only a stop brings a schedule back, and a stop is only safe after a play. */
export async function restartSchedule(
  connection: Connection,
  keeper: TakeoverKeeper,
  status: PlayerStatus,
): Promise<void> {
  const playable = await nullOnPlayerError(playablePlaylists(connection));
  const name = playlistForRestart(status, playable ?? []);
  if (name === null) throw new UserError('This player has no schedule to restart.');
  await sendPlaylistPlay(keeper, name);
  if (name === status.currentPlaylist) await delay(BLIND_START_MS);

  const started = await statusOnceStarted(connection, keeper);
  if (started.currentPlaylist !== name) {
    throw new UserError(
      'The player has not started its playlist. In a moment, restart the schedule from Home’s menu.',
    );
  }
  await sendPlaylistStop(keeper, name);
}

async function playPrevious(
  connection: Connection,
  keeper: TakeoverKeeper,
  name: string,
): Promise<void> {
  const playable = await playablePlaylists(connection);
  if (playable.includes(name)) await sendNormalPlaylist(keeper, name);
  else keeper.change(playlistKept);
}

/** A player may accept a playlist that is gone, or whose files are, and then show nothing. */
async function playablePlaylists(connection: Connection): Promise<string[]> {
  const [playlists, assets] = await Promise.all([
    connection.read((client) => client.listPlaylists()),
    nullOnPlayerError(connection.read((client) => client.listAssets())),
  ]);
  return playlists.filter(({ items }) => hasSomethingToShow(items, assets)).map(({ name }) => name);
}

/** A fresh status, taken once our playlist shows in it or has had its time to. */
async function statusOnceStarted(
  connection: Connection,
  keeper: TakeoverKeeper,
): Promise<PlayerStatus> {
  for (let waitedMs = 0; ; waitedMs += START_CHECK_INTERVAL_MS) {
    const status = await connection.freshStatus();
    keeper.reconcile();
    const takeover = keeper.current();
    const isStillStarting =
      takeover.playlist !== null &&
      takeover.playlist.name !== status.currentPlaylist &&
      isSettling(takeover, connection.state.askedAt);
    if (!isStillStarting || waitedMs >= START_GRACE_MS) return status;
    await delay(START_CHECK_INTERVAL_MS);
  }
}
