import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useApp } from '../../state/app';
import { isUsable } from '../../state/connection/health';
import { type Remote, type Tv } from '../../state/remote';
import { BackToPlayers } from '../recovery/recovery';

export type RemoteProps = { remote: Remote };

/** Hands a screen the stores of the player in its route, and polls that player while it is open. */
export function forPlayer(PlayerScreen: ComponentType<RemoteProps>): ComponentType {
  return function PlayerRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { players, remotes } = useApp();
    const remote = players.state.all.some((player) => player.id === id) ? remotes.remote(id) : null;
    useEffect(() => remote?.connection.watch(), [remote]);
    return remote ? <PlayerScreen key={id} remote={remote} /> : <BackToPlayers />;
  };
}

/** False while the player is offline, or something stands in the way of every command. */
export function useIsUsable({ connection }: Tv): boolean {
  return isUsable(useSnapshot(connection.health));
}
