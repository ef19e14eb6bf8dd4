import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the user returns to the app, from its settings or anywhere else. */
export function useOnReturn(onReturn: () => void): void {
  const callBack = useEffectEvent(onReturn);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') callBack();
    });
    return () => listener.remove();
  }, []);
}
