import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { type Dialogs } from '../../services';
import { useApp } from '../../state/app';

export function askToDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'Discard your changes?',
    message: 'What you have typed or chosen here will be lost.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

/** Asks before a changed form is left, by any way. Answers a function that lifts the guard. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { dialogs } = useApp().services;
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLifted.current || (await askToDiscard(dialogs))) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
