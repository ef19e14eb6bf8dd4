import { type PropsWithChildren, type ReactNode, use } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FooterHeightContext } from './screen';
import { SPACE, TARGET_SIZE } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

/** Keeps the focused field, and the error under it, clear of the keyboard and the footer. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  const bottomOffset = use(FooterHeightContext) + TARGET_SIZE;
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function Scroll({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<void> }>): ReactNode {
  return (
    <KeyboardScrollView refreshControl={usePullToRefresh(onRefresh)}>
      <View style={styles.content}>{children}</View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg, gap: SPACE.lg } });
