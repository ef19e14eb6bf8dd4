import { type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSnapshot } from 'valtio';

import {
  passphraseProblem,
  ssidProblem,
  type WifiConfig,
  type WifiSecurity,
} from '../../model/wifi';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { type Choice, Choices } from '../../ui/choices';
import { FieldNote, FormField } from '../../ui/form-field';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { useAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { CurrentNetwork } from './current-network';
import { NearbyNetworks } from './nearby-networks';
import { WatchView } from './watch-view';

const SECURITY_CHOICES: Choice<WifiSecurity>[] = [
  { label: 'WPA/WPA2', value: 'wpa' },
  { label: 'Open', value: 'open' },
];

export const WifiScreen = forPlayer(function Wifi({ remote }: RemoteProps): ReactNode {
  const { watch } = useSnapshot(remote.wifi.state);
  // The form goes once the change is sent, and takes the passphrase with it.
  return watch ? <WatchView remote={remote} watch={watch} /> : <WifiForm remote={remote} />;
});

function WifiForm({ remote }: RemoteProps): ReactNode {
  const { services, players } = useApp();
  const { control, formState, getValues, setValue } = useForm<WifiConfig>({
    mode: 'all',
    defaultValues: { ssid: '', security: 'wpa', passphrase: '' },
  });
  const { value: security, onChange: setSecurity } = useController({
    control,
    name: 'security',
  }).field;
  const { run, busyWith } = useAction(remote.playerId);
  const isUsable = useIsUsable(remote);
  useLeaveGuard(formState.isDirty);

  async function apply(): Promise<void> {
    const config = getValues();
    const isConfirmed = await services.dialogs.confirm({
      title: `Move “${players.get(remote.playerId).name}” to “${config.ssid}”?`,
      message:
        'The player forgets its current network. With a wrong name or passphrase, this phone cannot reach it.',
      confirmLabel: 'Apply',
      isDestructive: true,
    });
    if (isConfirmed) await remote.wifi.apply(config);
  }

  return (
    <PlayerScreen
      remote={remote}
      title="Wi-Fi Settings"
      footer={
        <Button
          label="Apply"
          isDisabled={!formState.isValid || !isUsable}
          isBusy={busyWith !== null}
          onPress={() => run('apply', apply)}
        />
      }
    >
      <Scroll>
        <ConnectionBanner remote={remote} />
        <CurrentNetwork remote={remote} />
        <Text role="heading" variant="title">
          Change network
        </Text>
        <Banner
          tone="caution"
          title="The player may drop off the network"
          message="It can come back under a new IP address, and a fixed address may be reset."
        />
        <NearbyNetworks
          remote={remote}
          control={control}
          onPick={(ssid) => setValue('ssid', ssid, { shouldDirty: true, shouldValidate: true })}
        />
        <FormField
          control={control}
          name="ssid"
          label="Network name (SSID)"
          validate={ssidProblem}
          spellCheck={false}
        />
        <Choices
          label="Security"
          choices={SECURITY_CHOICES}
          value={security}
          onChange={setSecurity}
        />
        {security === 'wpa' && (
          <FormField
            control={control}
            name="passphrase"
            label="Passphrase"
            isSecret
            validate={(_passphrase, config) => passphraseProblem(config)}
          />
        )}
        <FieldNote hint="Networks that ask for a username or have a sign-in page are not supported." />
      </Scroll>
    </PlayerScreen>
  );
}
