import { type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type ColorName, RADIUS, SPACE, TARGET_SIZE, TYPE, useColors } from './theme';

export type InputProps = TextInputProps & {
  label: string;
  ref?: Ref<TextInput>;
  border?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A bare text box. Nothing typed here is prose, so the keyboard corrects nothing unless asked. */
export function Input({
  label,
  border = 'outline',
  leading,
  trailing,
  style,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const backgroundColor = props.readOnly ? colors.fill : colors.surface;
  return (
    <View style={[styles.box, { backgroundColor, borderColor: colors[border] }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...props}
        style={[styles.input, { color: colors.text }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.md },
  leading: { paddingStart: SPACE.md },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
  },
});
