import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { useColors } from './theme';

export function IconTile({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const backgroundColor = useColors().accentSoft;
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size * 0.55} />
    </View>
  );
}
