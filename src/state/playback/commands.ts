import { type Asset } from '../../model/asset';
import {
  fileStarted,
  playlistStarted,
  startingFile,
  startingPlaylist,
  stoppingPlaylist,
} from '../../model/takeover';
import { type TakeoverKeeper } from './takeover-keeper';

export function sendFilePlay(
  keeper: TakeoverKeeper,
  asset: Asset,
  showForSec: number | null,
): Promise<void> {
  return keeper.send({
    beforeSending: (takeover, now) => startingFile(takeover, asset, showForSec, now),
    request: (client) => client.playFile(asset.fileName, showForSec),
    onAccepted: fileStarted,
  });
}

/** Sending this twice is harmless, so the file is forgotten only once the player accepts. */
export function sendFileStop(keeper: TakeoverKeeper, fileName: string): Promise<void> {
  return keeper.send({
    request: (client) => client.stopFile(fileName),
    onAccepted: (takeover) => ({ ...takeover, file: null }),
  });
}

export async function stopOwnFile(keeper: TakeoverKeeper): Promise<void> {
  const { file } = keeper.current();
  if (file) await sendFileStop(keeper, file.name);
}

export function sendPlaylistPlay(keeper: TakeoverKeeper, name: string): Promise<void> {
  return keeper.send({
    beforeSending: (takeover) => startingPlaylist(takeover, name),
    request: (client) => client.playPlaylist(name),
    onAccepted: (takeover) => playlistStarted(takeover, name),
  });
}

/** Sending this twice leaves the TV black, so the playlist is forgotten before it leaves. */
export function sendPlaylistStop(keeper: TakeoverKeeper, name: string): Promise<void> {
  return keeper.send({
    beforeSending: stoppingPlaylist,
    request: (client) => client.stopPlaylist(name),
  });
}

/** Plays the normal content of a player with no schedule, which ends our takeover. */
export function sendNormalPlaylist(keeper: TakeoverKeeper, name: string): Promise<void> {
  return keeper.send({
    request: (client) => client.playPlaylist(name),
    onAccepted: (takeover) => ({ ...takeover, playlist: null }),
  });
}
