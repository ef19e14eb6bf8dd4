import { type Services } from '../services';
import { type Database } from '../storage/database';
import { type Connection, createConnection } from './connection/connection';
import { type Assets, createAssets } from './library/assets';
import { createPlaylists, type Playlists } from './library/playlists';
import { createPlayback, type Playback } from './playback/playback';
import { createTakeoverLog } from './playback/takeover-log';
import { type Players } from './players';
import { createSettings, type Settings } from './settings';
import { createWifi, type Wifi } from './wifi';

/** The stores that a row on Players needs. They are cheap to create. */
export type Tv = { playerId: string; connection: Connection; playback: Playback };

/** All the stores of one player. A reply can only ever land in its own player's. */
export type Remote = Tv & { assets: Assets; playlists: Playlists; settings: Settings; wifi: Wifi };

export type Remotes = {
  tv(playerId: string): Tv;
  /** The first call reads the player's saved lists. */
  remote(playerId: string): Remote;
  setForeground(isForeground: boolean): void;
  close(playerId: string): void;
};

/** Creates each player's stores when they are first needed, and once. */
export function createRemotes(services: Services, database: Database, players: Players): Remotes {
  const tvs = new Map<string, Tv>();
  const remotes = new Map<string, Remote>();
  let isForeground = true;

  function createTv(playerId: string): Tv {
    const connection = createConnection(services, players, playerId);
    connection.setForeground(isForeground);
    const log = createTakeoverLog(database, playerId, connection);
    return { playerId, connection, playback: createPlayback(connection, log, services.device) };
  }

  function createRemote(tv: Tv): Remote {
    const { playerId, connection } = tv;
    const settings = createSettings(connection);
    return {
      ...tv,
      settings,
      assets: createAssets(database, playerId, connection),
      playlists: createPlaylists(database, playerId, connection),
      wifi: createWifi(connection, settings),
    };
  }

  function tv(playerId: string): Tv {
    const found = tvs.get(playerId) ?? createTv(playerId);
    tvs.set(playerId, found);
    return found;
  }

  return {
    tv,
    remote(playerId) {
      const found = remotes.get(playerId) ?? createRemote(tv(playerId));
      remotes.set(playerId, found);
      return found;
    },
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      for (const { connection } of tvs.values()) connection.setForeground(value);
    },
    close(playerId) {
      remotes.get(playerId)?.wifi.dismissWatch();
      tvs.get(playerId)?.playback.close();
      tvs.get(playerId)?.connection.close();
      remotes.delete(playerId);
      tvs.delete(playerId);
    },
  };
}
