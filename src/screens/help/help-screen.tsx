import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { type LikelyCause, likelyCause } from '../../model/connection-help';
import { useApp } from '../../state/app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Steps } from '../../ui/steps';
import { Text } from '../../ui/text';
import { useOnReturn } from '../../ui/use-on-return';
import { findAgainAction } from '../shared/remedies';

const CAUSES: Record<LikelyCause, { title: string; message: string }> = {
  'off-wifi': {
    title: 'This phone is not on Wi-Fi',
    message: 'Players cannot be reached over mobile data. Join the network that the player is on.',
  },
  'other-subnet': {
    title: 'This phone seems to be on another network',
    message:
      'The two addresses below start differently. Join the player’s Wi-Fi, not a guest network.',
  },
  'local-network-access': {
    title: 'Local Network access may be off',
    message:
      'This phone is on the right network. In Settings, check that Local Network is on for this app.',
  },
  'player-off': {
    title: 'The player may be off, or have a new address',
    message:
      'This phone is on the right network. Check the player’s power, and the address on its TV.',
  },
};

const OTHER_CHECKS = [
  'Restart the player. The TV shows its IP address while it starts.',
  'Switch off any VPN on this phone.',
  'Guest and hotel networks often keep devices apart. Use the main network.',
  ...(Platform.OS === 'android'
    ? [
        'If this Wi-Fi has no internet, Android may use mobile data instead. Switch mobile data off.',
      ]
    : []),
];

export function HelpScreen(): ReactNode {
  const { host = '', playerId } = useLocalSearchParams<{ host?: string; playerId?: string }>();
  const phoneHost = usePhoneHost();
  return (
    <Screen
      title="Connection Help"
      footer={playerId ? <Button {...findAgainAction(playerId)} icon="search" /> : null}
    >
      <Scroll>
        {phoneHost === undefined ? (
          <Loading label="Checking this phone’s network…" />
        ) : (
          <Diagnosis playerHost={host} phoneHost={phoneHost} />
        )}
        <Text role="heading" variant="heading">
          Also worth trying
        </Text>
        <Steps steps={OTHER_CHECKS} />
      </Scroll>
    </Screen>
  );
}

function Diagnosis({
  playerHost,
  phoneHost,
}: {
  playerHost: string;
  phoneHost: string | null;
}): ReactNode {
  const { services, players, remotes } = useApp();
  const cause = likelyCause({
    playerHost,
    phoneHost,
    hasLocalNetworkSwitch: Platform.OS === 'ios',
    reachesAnotherPlayer: players.state.all.some(
      ({ id, host }) =>
        host !== playerHost && remotes.basic(id).connection.health.reachability === 'online',
    ),
  });
  return (
    <>
      <Banner
        tone="caution"
        {...CAUSES[cause]}
        actions={[
          cause === 'local-network-access' && {
            label: 'Settings',
            onPress: services.device.openSettings,
          },
        ]}
      />
      <Group>
        <ValueRow label="This phone" value={phoneHost ?? 'Not on Wi-Fi'} />
        <ValueRow label="The player" value={playerHost} />
      </Group>
    </>
  );
}

/** Undefined until known. It is looked up again when the user returns from the phone's settings. */
function usePhoneHost(): string | null | undefined {
  const { network } = useApp().services;
  const [phoneHost, setPhoneHost] = useState<string | null>();
  const lookUp = useCallback(() => {
    network.wifiAddress().then(setPhoneHost, () => setPhoneHost(null));
  }, [network]);
  useEffect(lookUp, [lookUp]);
  useOnReturn(lookUp);
  return phoneHost;
}
