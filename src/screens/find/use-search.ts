import { useEffect, useState } from 'react';

import { type Address } from '../../model/address';
import { formatCount } from '../../model/format';
import { messageOf } from '../../model/user-error';
import { useApp } from '../../state/app';
import { findPlayers } from '../../state/find-players';
import { useAnnouncement } from '../../ui/announce';
import { showToast } from '../../ui/toast';

type Search = { found: Address[]; phase: 'searching' | 'finished' | 'off-wifi' };

/** One search, which stops when the user leaves. */
export function useSearch(): Search {
  const { services } = useApp();
  const [found, setFound] = useState<Address[]>([]);
  const [phase, setPhase] = useState<Search['phase']>('searching');

  useEffect(() => {
    const search = new AbortController();
    findPlayers(services, search.signal, (address) => setFound((before) => [...before, address]))
      .then(setPhase)
      .catch((error: unknown) => {
        setPhase('finished');
        showToast('error', messageOf(error));
      });
    return () => search.abort();
  }, [services]);

  useAnnouncement(
    phase === 'finished' ? `Found ${formatCount(found.length, 'possible player')}` : undefined,
  );
  return { found, phase };
}
