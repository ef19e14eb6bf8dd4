import { randomUUID } from 'node:crypto';

import { createFakeClient } from '../../../dev/fake/fake-client';
import { secretsIn } from '../../../dev/memory-secrets';
import { isOutsideSchedule } from '../../../src/model/status';
import { UserError } from '../../../src/model/user-error';
import { createApp } from '../../../src/state/app';
import { prepareDatabase } from '../../../src/storage/migrations';
import { createDatabase } from '../../support/database';
import { stockedPlayer } from '../../support/players';
import { lossyClient } from './lossy-client';
import { createMemoryDisk } from './memory-disk';

const DETAILS = { name: 'Shop', host: '127.0.0.1', port: 8000, username: 'pi', password: 'pi' };
/** Longer than any timeout, and than the black screen that follows a playlist stop. */
const SETTLING_MS = 90_000;

// One for all the runs of a test: sql.js never frees the memory of a write-ahead log.
let database;

beforeEach(async () => {
  database = await createDatabase();
  prepareDatabase(database);
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 30) });
});

/** The fake knows that a file was started by hand. A real player's status does not. */
function withRealMode(client) {
  async function getStatus() {
    const status = await client.getStatus();
    const isManual = isOutsideSchedule(status.currentPlaylist, status.scheduledPlaylists);
    return { ...status, mode: isManual ? 'manual' : 'signage' };
  }
  return { ...client, getStatus };
}

/** Clearing Jest's timers also rewinds its clock, which the fake player reads too. */
function dropTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/**
 * The app's real stores and SQL, with no screens, polling one stocked player over a lossy network.
 * It takes the options of `stockedPlayer`, and replaces the shop that was open before.
 */
export async function openShop(playerOptions = {}) {
  jest.clearAllTimers();
  database.executeSync('DELETE FROM players');
  const player = stockedPlayer(playerOptions);
  const storage = createMemoryDisk();
  const comingFaults = [];
  const crashes = [];

  function takeFault(call) {
    const index = comingFaults.findIndex((coming) => coming.call === call);
    return index === -1 ? null : comingFaults.splice(index, 1)[0].fault;
  }

  const services = {
    createClient: (login) =>
      lossyClient(withRealMode(createFakeClient(player, login, storage.read)), takeFault),
    openDatabase: () => database,
    secrets: secretsIn(new Map()),
    files: storage.files,
    device: { newId: randomUUID, hapticTick() {}, setKeepAwake() {} },
  };
  const { id } = await createApp(services).players.add(DETAILS);

  const shop = {
    player,
    storage,
    app: null,
    remote: null,

    /** Every request waits on a timer, so without its timers the old app runs no further line. */
    restartApp() {
      dropTimers();
      shop.app = createApp(services);
      shop.remote = shop.app.remotes.remote(id);
      shop.remote.connection.watch();
    },

    /** The next call of this name meets the fault. */
    spoil: (call, fault) => comingFaults.push({ call, fault }),

    /** Lets an action run on, as a screen does. A `UserError` is what a screen shows as a toast. */
    start(action) {
      Promise.resolve(action).catch((error) => {
        if (!(error instanceof UserError)) crashes.push(error);
      });
    },

    async wait(ms) {
      await jest.advanceTimersByTimeAsync(ms);
      if (crashes.length > 0) throw crashes[0];
    },

    /** Ends the faults, and waits until all that was under way is over. */
    async settle() {
      comingFaults.length = 0;
      await shop.wait(SETTLING_MS);
    },
  };
  shop.restartApp();
  return shop;
}
