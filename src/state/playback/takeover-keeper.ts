import isEqual from 'fast-deep-equal';

import { afterStatus, type Takeover } from '../../model/takeover';
import { type PlayerClient } from '../../player/player-client';
import { isUnanswered, PlayerError } from '../../player/player-error';
import { type Database } from '../../storage/database';
import { loadTakeover, saveTakeover } from '../../storage/takeovers';
import { type Connection } from '../connection/connection';

type Change = (takeover: Takeover, now: number) => Takeover;

type Command = {
  request(client: PlayerClient): Promise<void>;
  /** Saved before the request leaves, and undone only if the player clearly refuses. */
  beforeSending?: Change;
  onAccepted?: Change;
};

export type TakeoverKeeper = {
  current(): Takeover;
  change(change: Change): void;
  /** Takes in the connection's latest status. */
  reconcile(): void;
  send(command: Command): Promise<void>;
};

const unchanged: Change = (takeover) => takeover;

/** Keeps a player's takeover on disk in step with the commands sent, whenever the app is killed. */
export function createTakeoverKeeper(
  database: Database,
  playerId: string,
  connection: Connection,
): TakeoverKeeper {
  let takeover = loadTakeover(database, playerId);

  function change(apply: Change): void {
    const next = apply(takeover, Date.now());
    if (isEqual(next, takeover)) return;
    saveTakeover(database, playerId, next);
    takeover = next;
  }

  function changeByCommand(apply: Change): void {
    change((current, now) => ({ ...apply(current, now), commandAt: now }));
  }

  function reconcile(): void {
    const { status, askedAt } = connection.state;
    if (status) change((current) => afterStatus(current, status, askedAt));
  }

  async function send({
    request,
    beforeSending = unchanged,
    onAccepted = unchanged,
  }: Command): Promise<void> {
    await connection.command(async (client) => {
      reconcile();
      const previous = takeover;
      changeByCommand(beforeSending);
      try {
        await request(client);
      } catch (error) {
        if (!isUnanswered(error)) {
          change(() => previous);
          throw error;
        }
        changeByCommand(unchanged);
        throw new PlayerError(error.kind, 'The command may have gone through. Check the TV.');
      }
      changeByCommand(onAccepted);
    });
  }

  return { current: () => takeover, change, reconcile, send };
}
