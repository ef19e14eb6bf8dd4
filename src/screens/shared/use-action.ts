import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { messageOf } from '../../model/user-error';
import { isPlayerError } from '../../player/player-error';
import { type App, useApp } from '../../state/app';
import { type Action } from '../../ui/text-buttons';
import { showToast } from '../../ui/toast';
import { routes } from './routes';

type Runner = {
  /** The name that the running action was given, or null. */
  busyWith: string | null;
  /**
   * Runs an action unless one is running already, and shows its failure as a toast. `onDone` is
   * for navigation, so it is skipped when the user has left the screen meanwhile.
   */
  run<Result>(
    name: string,
    action: () => Promise<Result>,
    onDone?: (result: Result) => void,
  ): Promise<void>;
};

export function editPlayerAction(playerId: string): Action {
  return { label: 'Edit player', onPress: () => router.navigate(routes.page(playerId, 'edit')) };
}

export function findAgainAction(playerId: string): Action {
  return { label: 'Find it again', onPress: () => router.navigate(routes.find(playerId)) };
}

export function helpAction(host: string, playerId?: string): Action {
  return { label: 'Connection help', onPress: () => router.navigate(routes.help(host, playerId)) };
}

function remedyFor(error: unknown, { players }: App, playerId?: string): Action | undefined {
  const player = players.state.all.find((each) => each.id === playerId);
  if (!player) return undefined;
  if (isPlayerError(error, 'wrong-credentials', 'password-missing'))
    return editPlayerAction(player.id);
  if (isPlayerError(error, 'unreachable')) return helpAction(player.host, player.id);
  return undefined;
}

export function useAction(playerId?: string): Runner {
  const app = useApp();
  const navigation = useNavigation();
  const [busyWith, setBusyWith] = useState<string | null>(null);
  // A second tap can arrive before the screen has been redrawn as busy.
  const isRunning = useRef(false);

  return {
    busyWith,
    async run(name, action, onDone) {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusyWith(name);
      try {
        const result = await action();
        if (navigation.isFocused()) onDone?.(result);
      } catch (error) {
        showToast('error', messageOf(error), remedyFor(error, app, playerId));
      } finally {
        isRunning.current = false;
        setBusyWith(null);
      }
    },
  };
}

/** For pull to refresh. It has a runner of its own, so that a slow refresh blocks no command. */
export function useRefreshAction(
  playerId: string,
  refresh: () => Promise<unknown>,
): () => Promise<void> {
  const { run } = useAction(playerId);
  return () => run('refresh', refresh);
}
