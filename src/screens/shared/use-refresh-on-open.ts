import { useCallback, useEffect } from 'react';

import { nullOnPlayerError } from '../../state/async';
import { type BasicRemote } from '../../state/remote';
import { useOnReturn } from '../../ui/use-on-return';
import { useIsUsable } from './use-is-usable';

/** Refreshes a store when the screen opens, the player is back online, or the user is back in the app. */
export function useRefreshOnOpen(
  remote: BasicRemote,
  store: { refresh(): Promise<unknown> },
): void {
  const isUsable = useIsUsable(remote);
  const refresh = useCallback(() => {
    if (isUsable) void nullOnPlayerError(store.refresh());
  }, [isUsable, store]);
  useEffect(refresh, [refresh]);
  useOnReturn(refresh);
}
