import { proxy, ref } from 'valtio';

import { type Address, isSameAddress } from '../model/address';
import { type Login, type Player, type PlayerDetails } from '../model/player';
import { UserError } from '../model/user-error';
import { PlayerError } from '../player/player-error';
import { type Services } from '../services';
import { type Database } from '../storage/database';
import { deletePlayerRows, loadPlayers, savePlayer, saveTradedPlayers } from '../storage/players';

type Observed = Partial<Pick<Player, 'serial' | 'lastStatus' | 'lastSeenAt'>>;

export type Players = {
  state: { all: readonly Player[] };
  get(id: string): Player;
  loginOf(id: string): Login;
  add(details: PlayerDetails): Promise<Player>;
  edit(id: string, details: PlayerDetails): Promise<void>;
  /** Saves what contact with the player has shown. */
  note(id: string, observed: Observed): void;
  /** A saved player that holds the address gets this one's in return. Answers who moved. */
  move(id: string, address: Address): Player[];
  remove(id: string): Promise<void>;
};

/** The saved players. Their passwords pass through here and stay only in secure storage. */
export function createPlayers({ secrets, device }: Services, database: Database): Players {
  const state = proxy<Players['state']>({ all: ref(loadPlayers(database)) });

  function get(id: string): Player {
    const player = state.all.find((each) => each.id === id);
    if (!player) throw new UserError('This player has been deleted.');
    return player;
  }

  function show(player: Player): void {
    state.all = ref(state.all.map((each) => (each.id === player.id ? player : each)));
  }

  function save(player: Player): void {
    savePlayer(database, player);
    show(player);
  }

  function movedTo(player: Player, { host, port }: Address): Player {
    return { ...player, host, port, updatedAt: new Date().toISOString() };
  }

  return {
    state,
    get,

    loginOf(id) {
      const { host, port, username, passwordRef } = get(id);
      // A phone restored from a backup has the rows without the passwords.
      const password = secrets.get(passwordRef);
      if (password === null) throw new PlayerError('password-missing');
      return { host, port, username, password };
    },

    async add({ password, ...fields }) {
      const id = device.newId();
      const now = new Date().toISOString();
      const player: Player = {
        ...fields,
        id,
        passwordRef: `player.${id}`,
        serial: null,
        lastStatus: 'unknown',
        lastSeenAt: null,
        createdAt: now,
        updatedAt: now,
      };
      await secrets.set(player.passwordRef, password);
      try {
        savePlayer(database, player);
      } catch (error) {
        await secrets.remove(player.passwordRef);
        throw error;
      }
      state.all = ref([...state.all, player]);
      return player;
    },

    async edit(id, { password, ...fields }) {
      if (password !== '') await secrets.set(get(id).passwordRef, password);
      save({ ...get(id), ...fields, updatedAt: new Date().toISOString() });
    },

    note: (id, observed) => save({ ...get(id), ...observed }),

    move(id, address) {
      const player = get(id);
      const moved = movedTo(player, address);
      const holder = state.all.find((each) => each.id !== id && isSameAddress(each, address));
      if (!holder) {
        save(moved);
        return [moved];
      }
      const displaced = movedTo(holder, player);
      saveTradedPlayers(database, moved, displaced);
      show(moved);
      show(displaced);
      return [moved, displaced];
    },

    async remove(id) {
      // The secret goes first: without the row, nothing would know its key.
      await secrets.remove(get(id).passwordRef);
      deletePlayerRows(database, id);
      state.all = ref(state.all.filter((player) => player.id !== id));
    },
  };
}
