import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useApp } from '../../state/app';
import { allBackToSignage } from '../../state/player-actions';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';
import { PlayerRow } from './player-row';
import { useIsAnyManual } from './use-is-any-manual';

export function PlayersScreen(): ReactNode {
  const app = useApp();
  const { all } = useSnapshot(app.players.state);
  const isAnyManual = useIsAnyManual(all);
  const { run, busyWith } = useAction();

  return (
    <Screen
      title="Players"
      footer={
        <>
          {isAnyManual && (
            <Button
              label="All back to Signage"
              icon="return-up-back"
              kind="secondary"
              isBusy={busyWith !== null}
              onPress={() => run('back', () => allBackToSignage(app))}
            />
          )}
          <ButtonRow>
            <Button
              label="Find players"

              kind="secondary"
              onPress={() => router.navigate(routes.find())}
            />
            <Button
              label="Add player"

              onPress={() => router.navigate(routes.newPlayer())}
            />
          </ButtonRow>
        </>
      }
    >
      <List
        items={all}
        keyOf={(player) => player.id}
        // The key keeps a row that was swiped open from being reused for another player.
        renderRow={({ id, name, host, port }) => (
          <PlayerRow key={id} id={id} name={name} host={host} port={port} />
        )}
        empty={
          <EmptyState
            icon="tv-outline"
            title="No players yet"
            message="Add the piSignage player behind your TV. It shows its IP address on the TV when it starts."
          />
        }
      />
    </Screen>
  );
}
