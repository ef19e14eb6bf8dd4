import { type PropsWithChildren, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { type ListState } from '../../state/library/saved-list';
import { Button } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { type RemoteProps } from './for-player';
import { useAction } from './use-action';
import { useIsUsable } from './use-is-usable';

type Props = PropsWithChildren<RemoteProps & { list: 'assets' | 'playlists' }>;

/** Stands in for a list with no rows: loading, failed, or its children when it is truly empty. */
export function ListPlaceholder({ remote, list, children }: Props): ReactNode {
  const store: { state: ListState<unknown>; refresh(): Promise<unknown> } = remote[list];
  const { isLoaded, error } = useSnapshot(store.state);
  const isUsable = useIsUsable(remote);
  const { run, busyWith } = useAction(remote.playerId);

  if (isLoaded) return children;
  if (!isUsable) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={`No ${list} saved`}
        message="They will show here once the player can be reached."
      />
    );
  }
  if (error === null) return <Loading label={`Loading ${list}…`} />;
  return (
    <EmptyState icon="alert-circle-outline" title={`Could not load the ${list}`} message={error}>
      <Button
        label="Try again"
        isBusy={busyWith !== null}
        onPress={() => run('load', store.refresh)}
      />
    </EmptyState>
  );
}
