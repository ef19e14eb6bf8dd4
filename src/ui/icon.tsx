import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode } from 'react';

import { type ColorName, useColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, color = 'accent', size = 22 }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
