import { type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { OPACITY, TARGET_SIZE } from './theme';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', style, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_SIZE, minHeight: TARGET_SIZE },
  pressed: { opacity: OPACITY.pressed },
});
