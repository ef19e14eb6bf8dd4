import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { PALETTES, useScheme } from '../ui/theme';
import { Toasts } from '../ui/toast';

export { CrashedScreen as ErrorBoundary } from '../screens/recovery/recovery';

/** A link into the app still has Players to go back to. */
export const unstable_settings = { anchor: 'index' };

function navigationTheme(scheme: keyof typeof PALETTES): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, ground, text } = PALETTES[scheme];
  return {
    ...base,
    colors: { ...base.colors, primary: accent, background: ground, card: ground, text },
  };
}

export default function Layout(): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <ActionSheetProvider>
        <Stack
          screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}
        />
      </ActionSheetProvider>
      <Toasts />
    </ThemeProvider>
  );
}
