import { type PropsWithChildren, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { layout } from './layout';
import { Text } from './text';
import { COLUMN, SPACE, useColors } from './theme';

type Props = PropsWithChildren<{ title: string; onClose(): void; isDark?: boolean }>;

/** Covers a screen for one short task, and leaves that screen's form as it is. */
export function Sheet({ title, onClose, isDark, children }: Props): ReactNode {
  const { glass, ground } = useColors();
  return (
    <Modal
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType="slide"
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, with its own safe area. */}
      <SafeAreaProvider style={{ backgroundColor: isDark ? glass : ground }}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <SafeAreaView style={[layout.fill, COLUMN]}>
            <View style={[layout.line, styles.header]}>
              <Text
                role="heading"
                variant="title"
                color={isDark ? 'onGlass' : 'text'}
                style={layout.fill}
              >
                {title}
              </Text>
              <IconButton
                label="Close"
                icon="close"
                color={isDark ? 'onGlass' : 'accent'}
                onPress={onClose}
              />
            </View>
            {children}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACE.sm, paddingStart: SPACE.lg } });
