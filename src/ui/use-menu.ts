import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Action } from './text-buttons';
import { useColors } from './theme';

export type MenuItem = Action & { isDestructive?: boolean };

/** The system's action sheet on iOS, and a bottom sheet on Android. */
export function useMenu(): (title: string, items: readonly (MenuItem | false)[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();

  return (title, candidates) => {
    const items = candidates.filter((item) => item !== false);
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...items.map((item) => item.label), 'Cancel'],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? index : [])),
        containerStyle: { backgroundColor: colors.surface, paddingBottom: bottom },
        textStyle: { color: colors.text },
        titleTextStyle: { color: colors.muted },
        destructiveColor: colors.danger,
      },
      (index = items.length) => items[index]?.onPress(),
    );
  };
}
