import { type ReactNode } from 'react';

import { WATCH_MS, type WifiWatch } from '../../state/wifi';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Meter } from '../../ui/meter';
import { Scroll } from '../../ui/scroll';
import { Steps } from '../../ui/steps';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { type RemoteProps } from '../shared/for-player';
import { PlayerScreen } from '../shared/player-screen';
import { editPlayerAction, findAgainAction } from '../shared/remedies';

const HOTSPOT_STEPS = [
  'A player on version 5.4 or later opens its own Wi-Fi, named “piplayer_” and four characters. Join it with the passphrase “piplayer”.',
  'Edit the player, and set its IP address to 192.168.100.1 and its port to 8000.',
  'Open Wi-Fi Settings and enter the network again.',
];

/** The minute after a Wi-Fi change, and how it ended. */
export function WatchView({ remote, watch }: RemoteProps & { watch: WifiWatch }): ReactNode {
  const { ssid, outcome } = watch;
  const done = { label: 'Done', onPress: remote.wifi.dismissWatch };
  const footers = {
    waiting: null,
    joined: <Button {...done} />,
    unchanged: <Button {...done} label="Try again" />,
    lost: (
      <ButtonRow>
        <Button {...findAgainAction(remote.playerId)} kind="secondary" />
        <Button {...editPlayerAction(remote.playerId)} />
      </ButtonRow>
    ),
  };

  return (
    <PlayerScreen remote={remote} title="Wi-Fi Settings" footer={footers[outcome]}>
      <Scroll>
        {outcome === 'waiting' && <Waiting watch={watch} />}
        {outcome === 'joined' && (
          <Banner
            tone={watch.isUnprovable ? 'caution' : 'good'}
            title={`The player is on “${ssid}”`}
            message={
              watch.isUnprovable
                ? 'It was on this network before and did not confirm the change, so it may still have the old passphrase.'
                : 'It answers at the same address as before.'
            }
          />
        )}
        {outcome === 'unchanged' && (
          <Banner
            tone="caution"
            title={`The player did not move to “${ssid}”`}
            message="It still answers at the same address. Check the name and the passphrase."
          />
        )}
        {outcome === 'lost' && (
          <>
            <Banner
              tone="caution"
              title="The player does not answer at its old address"
              message={`Find its new IP address on the TV screen and edit the player. This phone has to be on “${ssid}” too.`}
              actions={[{ ...done, label: 'Dismiss' }]}
            />
            <Text role="heading" variant="heading">
              If it could not join the network
            </Text>
            <Steps steps={HOTSPOT_STEPS} />
          </>
        )}
      </Scroll>
    </PlayerScreen>
  );
}

function Waiting({ watch }: { watch: WifiWatch }): ReactNode {
  const leftMs = Math.max(0, watch.endsAt - useNow());
  return (
    <>
      <EmptyState
        icon="wifi"
        title={`Moving to “${watch.ssid}”`}
        message="Waiting to see whether the player comes back at the same address."
      />
      <Meter
        label="Time left"
        text={`${Math.ceil(leftMs / 1000)} s left`}
        progress={leftMs / WATCH_MS}
      />
    </>
  );
}
