import { type PropsWithChildren, type ReactNode } from 'react';
import { type PressableProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { OPACITY, SPACE, TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

const LARGE_TEXT_SCALE = 1.5;

export type RowContent = PropsWithChildren<{
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}>;

/** A row of a group or a list. Children go under its title and detail. */
export function Row({
  title,
  detail,
  leading,
  trailing,
  isMuted,
  children,
}: RowContent & { isMuted?: boolean }): ReactNode {
  // Large text needs the row's whole width, so the picture goes above it.
  const isStacked = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  return (
    <View style={styles.row}>
      {!isStacked && leading}
      <View style={styles.texts}>
        {isStacked && leading}
        <Text numberOfLines={3} color={isMuted ? 'muted' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

type PressableRowProps = RowContent &
  Pick<PressableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-busy'> & {
    /** What a screen reader says after the title, if that is more than the detail. */
    spokenDetail?: string;
    disabled?: boolean;
  };

export function PressableRow({
  title,
  detail,
  spokenDetail = detail,
  leading,
  trailing,
  children,
  disabled,
  onPress,
  ...press
}: PressableRowProps): ReactNode {
  return (
    <Touchable
      {...press}
      label={title}
      aria-valuetext={spokenDetail}
      // Only the tap is switched off. A long press still gets its answer.
      aria-disabled={disabled}
      onPress={disabled ? undefined : onPress}
      style={styles.pressable}
    >
      <Row
        title={title}
        detail={detail}
        isMuted={disabled}
        leading={leading && <View style={disabled && styles.dimmed}>{leading}</View>}
        trailing={trailing}
      >
        {children}
      </Row>
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color="outline" size={18} />;
}

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.row, layout.wrappingLine, layout.spread]}
    >
      <Text>{label}</Text>
      <Text color="muted" style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    minHeight: TARGET_SIZE,
  },
  texts: { flex: 1, gap: 2 },
  pressable: { flexGrow: 1, flexShrink: 1 },
  // Text is never dimmed, because a saved list is read while its player is offline.
  dimmed: { opacity: OPACITY.disabled },
});
