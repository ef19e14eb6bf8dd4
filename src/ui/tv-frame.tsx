import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { RADIUS, useColors } from './theme';

const BEZEL_WIDTH = 5;

type Props = PropsWithChildren<{ icon?: IconName; isPortrait?: boolean }>;

/** A TV. The icon shows until, or unless, the children cover it. */
export function TvFrame({ icon, isPortrait, children }: Props): ReactNode {
  const { bezel, glass } = useColors();
  return (
    <View
      aria-hidden
      style={[styles.bezel, isPortrait && styles.portrait, { backgroundColor: bezel }]}
    >
      <View
        style={[
          layout.center,
          styles.glass,
          { backgroundColor: glass, aspectRatio: isPortrait ? 9 / 16 : 16 / 9 },
        ]}
      >
        {icon && <Icon name={icon} color="onGlass" size={48} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { padding: BEZEL_WIDTH, borderRadius: RADIUS.md },
  portrait: { width: '36%', alignSelf: 'center' },
  glass: { borderRadius: RADIUS.md - BEZEL_WIDTH, overflow: 'hidden' },
});
