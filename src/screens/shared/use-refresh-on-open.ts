import { useEffect } from 'react';

import { nullOnPlayerError } from '../../state/async';
import { type BasicRemote } from '../../state/remote';
import { useIsUsable } from './use-is-usable';

/** Refreshes a store when the screen opens, and again when the player is back from offline. */
export function useRefreshOnOpen(
  remote: BasicRemote,
  store: { refresh(): Promise<unknown> },
): void {
  const isUsable = useIsUsable(remote);
  useEffect(() => {
    if (isUsable) void nullOnPlayerError(store.refresh());
  }, [isUsable, store]);
}
