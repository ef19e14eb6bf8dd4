import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FailedStart } from './screens/recovery/recovery';
import { type Services } from './services';
import { type App, AppContext, createApp } from './state/app';

const routes = require.context('./app');

/** Android mounts the root again when the language or text size changes, with uploads still running. */
const runningApps = new WeakMap<Services, App>();

function start(services: Services): { app: App } | { error: unknown } {
  try {
    const app = runningApps.get(services) ?? createApp(services);
    runningApps.set(services, app);
    return { app };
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
    const follow = (state: AppStateStatus): void =>
      app.remotes.setForeground(state !== 'background');
    follow(AppState.currentState);
    const listener = AppState.addEventListener('change', follow);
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
