import { type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, TYPE, useColors } from './theme';

type Props = TextProps & { variant?: keyof typeof TYPE; color?: ColorName; isCentered?: boolean };

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TYPE[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
