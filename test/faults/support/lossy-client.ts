import { PlayerError } from '../../../src/player/player-error';
import { delay } from '../../../src/state/async';

const ONE_WAY_MS = 100;
const SLOW_WAY_MS = 6_000;
const TIMEOUT_MS = 8_000;

export const FAULTS = ['lost request', 'lost reply', 'slow request', 'slow reply'];

async function travel(leg, fault) {
  if (fault === `lost ${leg}`) {
    await delay(TIMEOUT_MS);
    throw new PlayerError('unreachable');
  }
  await delay(fault === `slow ${leg}` ? SLOW_WAY_MS : ONE_WAY_MS);
}

/** Puts a network in front of a client. `faultFor` says what befalls a call, given its name. */
export function lossyClient(client, faultFor) {
  async function send(call, args) {
    const fault = faultFor(call);
    await travel('request', fault);
    if (call === 'upload' && args[0].signal.aborted) throw new PlayerError('unreachable');
    // A refusal travels like any other reply, and can be lost like one.
    return client[call](...args).finally(() => travel('reply', fault));
  }

  return Object.fromEntries(
    Object.keys(client).map((call) => [call, (...args) => send(call, args)]),
  );
}
