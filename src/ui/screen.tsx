import { Stack } from 'expo-router';
import { createContext, memo, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { COLUMN, SPACE, useColors } from './theme';

/** The footer rides on the keyboard, so a focused field has to clear both. */
export const FooterHeightContext = createContext(0);

export type ScreenProps = PropsWithChildren<{
  title: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
}>;

/** A native header, the content, and the main action above the keyboard and the system bars. */
export function Screen({ title, headerActions, footer, children }: ScreenProps): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().ground;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[layout.fill, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <Header title={title} actions={headerActions} />
      <View style={[layout.fill, COLUMN]}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={{ backgroundColor }}>
          <View
            style={[COLUMN, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** New options redraw the whole navigator, so they are set only when they change. */
const Header = memo(function Header({
  title,
  actions,
}: {
  title: string;
  actions: ReactNode;
}): ReactNode {
  const headerRight = (): ReactNode => <View style={styles.headerActions}>{actions}</View>;
  return <Stack.Screen options={{ title, headerRight: actions ? headerRight : undefined }} />;
});

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row' },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
});
