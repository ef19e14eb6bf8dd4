import { type ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Icon } from './icon';
import { PressableRow, type RowContent } from './row';
import { useColors } from './theme';

type Props = RowContent & { isOn: boolean; onChange(isOn: boolean): void };

export function CheckRow({ isOn, onChange, ...content }: Props): ReactNode {
  const mark = isOn ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" color="outline" size={26} />
  );
  return (
    <PressableRow
      {...content}
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={mark}
    />
  );
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactNode {
  const { accent, outline, onGlass } = useColors();
  const control = (
    <View aria-hidden>
      <Switch
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: accent, false: outline }}
        thumbColor={onGlass}
      />
    </View>
  );
  return (
    <PressableRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={control}
    />
  );
}
