import { type Services } from '../services';
import { type Database } from '../storage/database';
import { type Connection, createConnection } from './connection/connection';
import { type Assets, createAssets } from './library/assets';
import { createPlaylists, type Playlists } from './library/playlists';
import { createPlayback, type Playback } from './playback/playback';
import { createTakeoverKeeper } from './playback/takeover-keeper';
import { type Players } from './players';
import { createSettings, type Settings } from './settings';
import { createWifi, type Wifi } from './wifi';

/** The stores that a row on Players needs. They are cheap to create. */
export type BasicRemote = { playerId: string; connection: Connection; playback: Playback };

/** All the stores of one player. A reply can only ever land in its own player's. */
export type Remote = BasicRemote & {
  assets: Assets;
  playlists: Playlists;
  settings: Settings;
  wifi: Wifi;
};

export type Remotes = {
  basic(playerId: string): BasicRemote;
  /** The first call reads the player's saved lists. */
  remote(playerId: string): Remote;
  setForeground(isForeground: boolean): void;
  /** After a change of address or login, which also settles what a Wi-Fi change left open. */
  reconnect(playerId: string): void;
  close(playerId: string): void;
};

/** Creates each player's stores when they are first needed, and once. */
export function createRemotes(services: Services, database: Database, players: Players): Remotes {
  const basics = new Map<string, BasicRemote>();
  const remotes = new Map<string, Remote>();
  let isForeground = true;

  function createBasic(playerId: string): BasicRemote {
    const connection = createConnection(services, players, playerId);
    connection.setForeground(isForeground);
    const keeper = createTakeoverKeeper(database, playerId, connection);
    return { playerId, connection, playback: createPlayback(connection, keeper, services.device) };
  }

  function createRemote(basic: BasicRemote): Remote {
    const { playerId, connection } = basic;
    const settings = createSettings(connection);
    return {
      ...basic,
      settings,
      assets: createAssets(database, playerId, connection),
      playlists: createPlaylists(database, playerId, connection),
      wifi: createWifi(connection, settings),
    };
  }

  function basic(playerId: string): BasicRemote {
    const found = basics.get(playerId) ?? createBasic(playerId);
    basics.set(playerId, found);
    return found;
  }

  return {
    basic,
    remote(playerId) {
      const found = remotes.get(playerId) ?? createRemote(basic(playerId));
      remotes.set(playerId, found);
      return found;
    },
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      for (const { connection } of basics.values()) connection.setForeground(value);
    },
    reconnect(playerId) {
      remotes.get(playerId)?.wifi.dismissWatch();
      basic(playerId).connection.reconnect();
    },
    close(playerId) {
      remotes.get(playerId)?.wifi.dismissWatch();
      basics.get(playerId)?.playback.close();
      basics.get(playerId)?.connection.close();
      remotes.delete(playerId);
      basics.delete(playerId);
    },
  };
}
