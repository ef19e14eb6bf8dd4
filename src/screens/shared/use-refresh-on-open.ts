import { useEffect } from 'react';

import { nullIfFails } from '../../state/async';
import { type Tv } from '../../state/remote';
import { useIsUsable } from './for-player';

/** Refreshes a store when the screen opens, and again whenever the player comes back. */
export function useRefreshOnOpen(tv: Tv, store: { refresh(): Promise<unknown> }): void {
  const isUsable = useIsUsable(tv);
  useEffect(() => {
    if (isUsable) void nullIfFails(store.refresh());
  }, [isUsable, store]);
}
