import { useIsFocused } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './announce';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type Action, TextButtons } from './text-buttons';
import { RADIUS, SPACE, useColors } from './theme';

const ICONS = { good: 'checkmark-circle', caution: 'warning', danger: 'alert-circle' } as const;

type Props = {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  actions?: readonly (Action | false)[];
};

export function Banner({
  tone,
  title,
  message,
  icon = ICONS[tone],
  actions = [],
}: Props): ReactNode {
  useAnnouncement(useIsFocused() ? title : undefined);
  const hasActions = actions.some(Boolean);
  return (
    <View
      style={[
        styles.banner,
        hasActions && styles.withActions,
        { backgroundColor: useColors()[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} color={tone} size={20} />
      <View style={layout.fill}>
        <View accessible role="alert" style={layout.tightStack}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? <Text variant="detail">{message}</Text> : null}
        </View>
        <TextButtons actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.md },
  withActions: { paddingBottom: 0 },
});
