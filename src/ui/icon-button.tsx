import { type ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { type ColorName, OPACITY, RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

const ROUND_SIZE = 64;

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  /** Makes it a large round key, like those of a remote control. */
  ground?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({ label, icon, onPress, color, ground, isDisabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.center,
        ground && {
          width: ROUND_SIZE,
          height: ROUND_SIZE,
          borderRadius: RADIUS.pill,
          backgroundColor: colors[ground],
        },
        isDisabled && { opacity: OPACITY.disabled },
      ]}
    >
      <Icon name={icon} color={color} size={ground ? 28 : 24} />
    </Touchable>
  );
}
