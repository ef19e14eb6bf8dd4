import { type Asset } from '../../model/asset';
import {
  fileStarted,
  playlistStarted,
  startingFile,
  startingPlaylist,
  stoppingPlaylist,
} from '../../model/takeover';
import { type TakeoverLog } from './takeover-log';

export function sendFilePlay(
  log: TakeoverLog,
  asset: Asset,
  showForSec: number | null,
): Promise<void> {
  return log.send({
    beforeSending: (takeover, now) => startingFile(takeover, asset, showForSec, now),
    request: (client) => client.playFile(asset.fileName, showForSec),
    onAccepted: fileStarted,
  });
}

/** Sending this twice is harmless, so the file is forgotten only once the player accepts. */
export function sendFileStop(log: TakeoverLog, fileName: string): Promise<void> {
  return log.send({
    request: (client) => client.stopFile(fileName),
    onAccepted: (takeover) => ({ ...takeover, file: null }),
  });
}

export async function stopOwnFile(log: TakeoverLog): Promise<void> {
  const { file } = log.current();
  if (file) await sendFileStop(log, file.name);
}

export function sendPlaylistPlay(log: TakeoverLog, name: string): Promise<void> {
  return log.send({
    beforeSending: (takeover) => startingPlaylist(takeover, name),
    request: (client) => client.playPlaylist(name),
    onAccepted: (takeover) => playlistStarted(takeover, name),
  });
}

/** Sending this twice leaves the TV black, so the playlist is forgotten before it leaves. */
export function sendPlaylistStop(log: TakeoverLog, name: string): Promise<void> {
  return log.send({
    beforeSending: stoppingPlaylist,
    request: (client) => client.stopPlaylist(name),
  });
}

/** Plays the normal content of a player with no schedule, which ends our takeover. */
export function sendNormalPlaylist(log: TakeoverLog, name: string): Promise<void> {
  return log.send({
    request: (client) => client.playPlaylist(name),
    onAccepted: (takeover) => ({ ...takeover, playlist: null }),
  });
}
