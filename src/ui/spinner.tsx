import { type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useColors } from './theme';

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactNode {
  return (
    <ActivityIndicator
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      color={useColors()[color]}
    />
  );
}
