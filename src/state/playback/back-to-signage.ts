import { modeOf } from '../../model/on-tv';
import { type PlayerStatus } from '../../model/status';
import { isSettling, playlistKept, START_GRACE_MS } from '../../model/takeover';
import { UserError } from '../../model/user-error';
import { wayBack } from '../../model/way-back';
import { delay } from '../async';
import { type Connection } from '../connection/connection';
import { sendNormalPlaylist, sendPlaylistPlay, sendPlaylistStop, stopOwnFile } from './commands';
import { type TakeoverLog } from './takeover-log';

const START_CHECK_INTERVAL_MS = 500;

export async function backToSignage(connection: Connection, log: TakeoverLog): Promise<void> {
  await stopOwnFile(log);
  if (modeOf(connection.state.status, log.current(), Date.now()) === 'signage') return;

  const status = await statusOnceStarted(connection, log);
  const way = wayBack(status, log.current(), Date.now());
  switch (way.step) {
    case 'stop':
      return sendPlaylistStop(log, way.playlist);
    case 'restart-schedule':
      return restartSchedule(connection, log, way.playlist);
    case 'play-previous':
      return playPrevious(connection, log, way.playlist);
    case 'keep-playing':
      return log.change(playlistKept);
    case 'nothing':
      return;
  }
}

/** Only a stop brings a schedule back, and a stop is only safe after a play. */
export async function restartSchedule(
  connection: Connection,
  log: TakeoverLog,
  scheduledPlaylist: string,
): Promise<void> {
  await sendPlaylistPlay(log, scheduledPlaylist);
  const status = await statusOnceStarted(connection, log);
  if (status.currentPlaylist !== scheduledPlaylist) {
    throw new UserError('The player has not started its playlist. Wait a moment and try again.');
  }
  await sendPlaylistStop(log, scheduledPlaylist);
}

async function playPrevious(connection: Connection, log: TakeoverLog, name: string): Promise<void> {
  // A player may accept a playlist that is gone or empty, and then show nothing.
  const playlists = await connection.read((client) => client.listPlaylists());
  const canPlay = playlists.some((playlist) => playlist.name === name && playlist.items.length > 0);
  if (canPlay) await sendNormalPlaylist(log, name);
  else log.change(playlistKept);
}

/** A fresh status, taken once our playlist shows in it or has had its time to. */
async function statusOnceStarted(connection: Connection, log: TakeoverLog): Promise<PlayerStatus> {
  for (let waitedMs = 0; ; waitedMs += START_CHECK_INTERVAL_MS) {
    const status = await connection.freshStatus();
    log.reconcile();
    const takeover = log.current();
    const isStillStarting =
      takeover.playlist !== null &&
      takeover.playlist.name !== status.currentPlaylist &&
      isSettling(takeover, connection.state.askedAt);
    if (!isStillStarting || waitedMs >= START_GRACE_MS) return status;
    await delay(START_CHECK_INTERVAL_MS);
  }
}
