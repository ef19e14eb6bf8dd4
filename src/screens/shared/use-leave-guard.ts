import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useApp } from '../../state/app';

/** Asks before a changed form is left, by any way. Answers a function that lifts the guard. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { dialogs } = useApp().services;
  const navigation = useNavigation();
  const isLifted = useRef(false);

  async function mayLeave(): Promise<boolean> {
    if (isLifted.current) return true;
    return dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you entered on this screen will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
