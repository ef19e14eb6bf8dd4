import { type ReactNode, useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { type WifiConfig } from '../../model/wifi';
import { nullOnPlayerError } from '../../state/async';
import { Choices } from '../../ui/choices';
import { FieldNote } from '../../ui/form-field';
import { type RemoteProps } from '../shared/for-player';
import { useIsUsable } from '../shared/use-is-usable';

type Props = RemoteProps & { control: Control<WifiConfig>; onPick(ssid: string): void };

/** The networks that the player can see. Typing a name always works too. */
export function NearbyNetworks({ remote, control, onPick }: Props): ReactNode {
  const ssid = useWatch({ control, name: 'ssid' });
  const isUsable = useIsUsable(remote);
  const [names, setNames] = useState<string[] | null>(null);

  useEffect(() => {
    if (isUsable) void nullOnPlayerError(remote.wifi.scan()).then((found) => setNames(found ?? []));
  }, [remote, isUsable]);

  if (names === null) return isUsable && <FieldNote hint="Looking for networks near the player…" />;
  if (names.length === 0) return <FieldNote hint="The player listed no networks. Type the name." />;
  return (
    <Choices
      label="Near the player"
      choices={names.map((name) => ({ label: name, value: name }))}
      value={ssid}
      onChange={onPick}
    />
  );
}
