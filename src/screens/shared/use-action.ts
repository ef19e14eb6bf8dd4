import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { useErrorToast } from './use-error-toast';

type Runner = {
  /** The name of the latest action that is still running, or null. */
  busyWith: string | null;
  /**
   * Runs an action unless one of that name is running, and shows its failure as a toast. `onDone`
   * is for navigation, so it is skipped when the user has left the screen meanwhile.
   */
  run<Result>(
    name: string,
    action: () => Promise<Result>,
    onDone?: (result: Result) => void,
  ): Promise<void>;
};

export function useAction(playerId?: string): Runner {
  const showError = useErrorToast(playerId);
  const navigation = useNavigation();
  const [busyWith, setBusyWith] = useState<string | null>(null);
  // A second tap can arrive before the screen has been redrawn as busy.
  const running = useRef(new Set<string>());

  return {
    busyWith,
    async run(name, action, onDone) {
      if (running.current.has(name)) return;
      running.current.add(name);
      setBusyWith(name);
      try {
        const result = await action();
        if (navigation.isFocused()) onDone?.(result);
      } catch (error) {
        showError(error);
      } finally {
        running.current.delete(name);
        setBusyWith([...running.current].at(-1) ?? null);
      }
    },
  };
}

/** For pull to refresh. It has a runner of its own, so that no button looks busy meanwhile. */
export function useRefreshAction(
  playerId: string,
  refresh: () => Promise<unknown>,
): () => Promise<void> {
  const { run } = useAction(playerId);
  return () => run('refresh', refresh);
}
