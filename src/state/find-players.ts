import pLimit from 'p-limit';

import { type Address } from '../model/address';
import { type Services } from '../services';

/** Covers a /24 in five rounds, and stays under the 64 requests that Android runs at once. */
const ADDRESSES_AT_ONCE = 51;

/** Reports each likely player as it answers. Once aborted, it tries no further address. */
export async function findPlayers(
  services: Services,
  signal: AbortSignal,
  onFound: (address: Address) => void,
): Promise<'finished' | 'off-wifi'> {
  const addresses = await services.network.addressesToSearch();
  if (addresses.length === 0) return 'off-wifi';
  await pLimit(ADDRESSES_AT_ONCE).map(addresses, async (address) => {
    if (signal.aborted) return;
    const isLikely = await services.looksLikePlayer(address);
    if (isLikely && !signal.aborted) onFound(address);
  });
  return 'finished';
}
