import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { type Player } from '../../model/player';
import { useApp } from '../../state/app';

export function useIsAnyManual(players: readonly Player[]): boolean {
  const { remotes } = useApp();
  const states = useMemo(
    () => players.map(({ id }) => remotes.basic(id).playback.state),
    [players, remotes],
  );
  const subscribeToAll = useCallback(
    (onChange: () => void) => {
      const unsubscribers = states.map((state) => subscribe(state, onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [states],
  );
  return useSyncExternalStore(subscribeToAll, () =>
    states.some((state) => state.onTv.mode === 'manual'),
  );
}
