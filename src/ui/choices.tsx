import { type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

export type Choice<Value> = { label: string; value: Value };

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls sideways, with its label for screen readers only. */
  isCompact?: boolean;
};

/** Pills of which one is chosen. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  isCompact,
}: Props<Value>): ReactNode {
  const { accent, surface } = useColors();
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={isCompact ? layout.line : layout.wrappingLine}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.pill, { backgroundColor: isChosen ? accent : surface }]}>
              <Text variant="label" color={isChosen ? 'onAccent' : 'text'} isCentered>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return isCompact ? (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {pills}
      </ScrollView>
    </View>
  ) : (
    <View>
      <Text variant="label">{label}</Text>
      {pills}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.pill },
});
