import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect } from 'react';

import { useApp } from '../../state/app';
import { type Remote } from '../../state/remote';
import { BackToPlayers } from '../recovery/recovery';

export type RemoteProps = { remote: Remote };

/** Hands a screen the stores of the player in its route, and polls that player while it is open. */
export function forPlayer(Content: ComponentType<RemoteProps>): ComponentType {
  return function PlayerRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { players, remotes } = useApp();
    const remote = players.state.all.some((player) => player.id === id) ? remotes.remote(id) : null;
    useEffect(() => remote?.connection.watch(), [remote]);
    return remote ? <Content key={id} remote={remote} /> : <BackToPlayers />;
  };
}
