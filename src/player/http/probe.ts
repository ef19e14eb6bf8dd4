import { z } from 'zod';

import { type Address, formatAddress } from '../../model/address';
import { isPlayerError } from '../player-error';
import { type Transport } from '../transport';
import { exchange } from './exchange';
import { parseJson } from './fields';

const PROBE_TIMEOUT_MS = 1_000;

/** What a player with its password switched off answers. */
const openStatus = z.object({ success: z.literal(true), stat_message: z.string() });

/** Asks an unknown host whether it could be a player. It is sent no credentials. */
export async function looksLikePlayer(
  fetch: Transport['fetch'],
  address: Address,
): Promise<boolean> {
  const url = `http://${formatAddress(address)}/api/status`;
  try {
    const reply = await exchange(fetch, { method: 'GET', url, timeoutMs: PROBE_TIMEOUT_MS });
    if (reply.status === 401) return /^basic\b/i.test(reply.headers.get('www-authenticate') ?? '');
    return openStatus.safeParse(parseJson(reply.body)).success;
  } catch (error) {
    if (isPlayerError(error, 'unreachable')) return false;
    throw error;
  }
}
