import { type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { type Action, TextButtons } from './text-buttons';
import { TYPE, useColors, useScheme } from './theme';

const DURATION_MS = { info: 3_000, success: 3_000, error: 7_000 };

export function showToast(kind: keyof typeof DURATION_MS, message: string, action?: Action): void {
  function act(): void {
    toast.dismiss(message);
    action?.onPress();
  }
  // With the message as its id, a repeat replaces the toast instead of piling up.
  toast[kind](message, {
    id: message,
    duration: DURATION_MS[kind],
    action: action && <TextButtons actions={[{ label: action.label, onPress: act }]} />,
  });
  // A toast is a live region, which only Android reads out.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactNode {
  const { surface, separator, text } = useColors();
  return (
    <Toaster
      theme={useScheme()}
      visibleToasts={2}
      // On iOS, the overlay would keep VoiceOver away from the rest of the screen.
      fullWindowOverlay={false}
      toastOptions={{
        style: { backgroundColor: surface, borderColor: separator, borderWidth: 1 },
        titleStyle: { ...TYPE.detail, color: text },
      }}
    />
  );
}
