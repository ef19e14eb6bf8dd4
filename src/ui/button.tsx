import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  disabled: { ground: 'fill', ink: 'muted' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isDisabled,
  isBusy,
}: Props): ReactNode {
  const { ground, ink } = LOOKS[isDisabled && !isBusy ? 'disabled' : kind];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[layout.line, layout.center, styles.button, { backgroundColor: useColors()[ground] }]}
    >
      {isBusy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={20} />}
      <Text variant="heading" color={ink} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Puts buttons side by side where they fit, and one above the other where they do not. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
