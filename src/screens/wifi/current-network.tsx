import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useApp } from '../../state/app';
import { Group } from '../../ui/group';
import { ValueRow } from '../../ui/row';
import { type RemoteProps } from '../shared/for-player';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';

export function CurrentNetwork({ remote }: RemoteProps): ReactNode {
  const { host } = useApp().players.get(remote.playerId);
  const wifi = useSnapshot(remote.settings.state).current?.wifi;
  const absent = wifi ? 'Not reported' : 'Not known yet';
  useRefreshOnOpen(remote, remote.settings);

  return (
    <Group>
      <ValueRow label="Network" value={wifi?.ssid ?? absent} />
      <ValueRow label="IP address" value={wifi?.currentIp ?? host} />
      <ValueRow label="Signal" value={wifi?.signal ? `${wifi.signal} dBm` : absent} />
    </Group>
  );
}
