import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type Address, formatAddress, isSameAddress } from '../../model/address';
import { useApp } from '../../state/app';
import { moveIfSamePlayer } from '../../state/player-actions';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { layout } from '../../ui/layout';
import { List } from '../../ui/list';
import { Chevron, PressableRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';
import { useGoHome } from '../shared/use-go-home';
import { useSearch } from './use-search';

const WHEN_EMPTY = {
  searching: <Loading label="Looking for players on this Wi-Fi…" />,
  'off-wifi': (
    <EmptyState
      icon="wifi"
      title="This phone is not on Wi-Fi"
      message="Join the network that the player is on, then search again."
    />
  ),
  finished: (
    <EmptyState
      icon="search-outline"
      title="No players found"
      message="Check that the player is switched on and on this Wi-Fi. If the phone just asked about local network access, search again."
    />
  ),
};

/** Finds a new player or, given a `playerId`, the new address of a saved one. */
export function FindScreen(): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Search key={attempt} onSearchAgain={() => setAttempt(attempt + 1)} />;
}

function Search({ onSearchAgain }: { onSearchAgain(): void }): ReactNode {
  const app = useApp();
  const { playerId } = useLocalSearchParams<{ playerId?: string }>();
  const { found, phase } = useSearch();
  const { run, busyWith } = useAction();
  const goHome = useGoHome();
  const saved = app.players.state.all;
  const lost = saved.find((player) => player.id === playerId);

  function pick(address: Address): void {
    if (!lost) return router.replace(routes.newPlayer(address));
    void run(
      formatAddress(address),
      () => moveIfSamePlayer(app, lost.id, address),
      (hasMoved) => hasMoved && goHome(lost.id),
    );
  }

  function renderRow(address: Address): ReactNode {
    const holder = saved.find((player) => isSameAddress(player, address));
    const canPick = Boolean(lost) || !holder;
    return (
      <PressableRow
        title={formatAddress(address)}
        detail={holder ? `Saved as “${holder.name}”` : 'May be a player'}
        leading={<IconTile icon="tv-outline" />}
        trailing={busyWith === formatAddress(address) ? <Spinner /> : canPick && <Chevron />}
        disabled={!canPick}
        onPress={() => pick(address)}
      />
    );
  }

  return (
    <Screen
      title="Find Players"
      footer={
        <ButtonRow>
          <Button
            label="Type address"
            kind="secondary"
            onPress={() => router.replace(lost ? routes.page(lost.id, 'edit') : routes.newPlayer())}
          />
          <Button label="Search again" isDisabled={phase === 'searching'} onPress={onSearchAgain} />
        </ButtonRow>
      }
    >
      <List
        items={found}
        keyOf={formatAddress}
        renderRow={renderRow}
        empty={WHEN_EMPTY[phase]}
        header={
          found.length > 0 && (
            <View style={layout.line}>
              <Text variant="detail" color="muted" style={layout.fill}>
                {lost
                  ? `Tap an address to sign in there and see whether it is “${lost.name}”.`
                  : 'Tap an address to add it. No password has been sent to any of them.'}
              </Text>
              {phase === 'searching' && <Spinner />}
            </View>
          )
        }
      />
    </Screen>
  );
}
