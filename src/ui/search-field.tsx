import { type ReactNode } from 'react';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

type Props = { label: string; value: string; onChange(value: string): void };

export function SearchField({ label, value, onChange }: Props): ReactNode {
  return (
    <Input
      label={label}
      placeholder={label}
      role="searchbox"
      returnKeyType="search"
      border="separator"
      value={value}
      onChangeText={onChange}
      leading={<Icon name="search" color="muted" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
