import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { useAnnouncement } from './announce';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { layout } from './layout';
import { Text } from './text';

type Props<Form extends FieldValues> = Omit<InputProps, 'onBlur'> & {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  validate?: (text: string, form: Form) => string | undefined;
  /** Other fields whose validity depends on this one. */
  affects?: FieldPath<Form>[];
  /** While this holds and the user is still typing, the error waits. */
  isUnfinished?: (text: string) => boolean;
  hint?: string;
  /** Masks the text, and adds a button that shows it. */
  isSecret?: boolean;
  onBlur?: () => void;
};

export function FormField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  const { control, name, validate, affects, isUnfinished, hint, isSecret, ...input } = props;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate, deps: affects },
  });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const [isShown, setIsShown] = useState(false);
  const error = isFocused && isUnfinished?.(value) ? undefined : fieldState.error?.message;
  const calmBorder = isFocused ? 'accent' : 'outline';

  return (
    <View style={layout.tightStack}>
      <Text aria-hidden variant="label">
        {input.label}
      </Text>
      <Input
        {...input}
        ref={ref}
        value={value}
        border={error ? 'danger' : calmBorder}
        secureTextEntry={isSecret && !isShown}
        onChangeText={(text) => {
          onChange(text);
          input.onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
          input.onBlur?.();
        }}
        trailing={
          isSecret && (
            <IconButton
              label={`${isShown ? 'Hide' : 'Show'} ${input.label.toLowerCase()}`}
              icon={isShown ? 'eye-off-outline' : 'eye-outline'}
              onPress={() => setIsShown(!isShown)}
            />
          )
        }
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(useIsFocused() ? error : undefined);
  const note = error ?? hint;
  return note ? (
    <Text variant="caption" color={error ? 'danger' : 'muted'}>
      {note}
    </Text>
  ) : null;
}
