import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Spinner } from './spinner';
import { Text } from './text';
import { SPACE } from './theme';

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} size={80} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.state}>
      <Spinner />
      <Text color="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: 56,
    paddingBottom: SPACE.lg,
  },
  actions: { paddingTop: SPACE.sm, gap: SPACE.sm, maxWidth: '100%' },
});
