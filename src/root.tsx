import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FailedStart } from './screens/recovery/recovery';
import { type Services } from './services';
import { type App, AppContext, createApp } from './state/app';

const routes = require.context('./app');

function start(services: Services): { app: App } | { error: unknown } {
  try {
    return { app: createApp(services) };
  } catch (error) {
    return { error };
  }
}

/** The whole app. Each entry renders this with its own services. */
export function Root({ services }: { services: Services }): ReactNode {
  const [started, setStarted] = useState(() => start(services));
  if ('error' in started) {
    return <FailedStart error={started.error} onRetry={() => setStarted(start(services))} />;
  }
  return <RunningApp app={started.app} />;
}

function RunningApp({ app }: { app: App }): ReactNode {
  useEffect(() => {
    // iOS is "inactive" under a permission prompt, with the app still in view.
    const listener = AppState.addEventListener('change', (state) =>
      app.remotes.setForeground(state !== 'background'),
    );
    return () => listener.remove();
  }, [app]);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routes} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
