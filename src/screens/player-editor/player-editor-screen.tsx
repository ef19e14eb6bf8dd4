import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DEFAULT_PORT } from '../../model/address';
import { type PlayerDetails, type PlayerForm, readPlayerForm } from '../../model/player';
import { isPlayerError, PlayerError } from '../../player/player-error';
import { useApp } from '../../state/app';
import { editPlayer, testLogin } from '../../state/player-actions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { helpAction } from '../shared/remedies';
import { useAction } from '../shared/use-action';
import { useGoHome } from '../shared/use-go-home';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { PlayerFields } from './player-fields';

const FACTORY_USERNAME = 'pi';

export function NewPlayerScreen(): ReactNode {
  const { host = '', port = String(DEFAULT_PORT) } = useLocalSearchParams<{
    host?: string;
    port?: string;
  }>();
  return (
    <PlayerEditor
      playerId={null}
      initial={{ name: '', host, port, username: FACTORY_USERNAME, password: '' }}
    />
  );
}

export const EditPlayerScreen = forPlayer(function EditPlayer({ remote }: RemoteProps): ReactNode {
  const { id, name, host, port, username } = useApp().players.get(remote.playerId);
  return (
    <PlayerEditor
      playerId={id}
      initial={{ name, host, port: String(port), username, password: '' }}
    />
  );
});

function PlayerEditor({
  playerId,
  initial,
}: {
  playerId: string | null;
  initial: PlayerForm;
}): ReactNode {
  const app = useApp();
  const form = useForm<PlayerForm>({ mode: 'all', defaultValues: initial });
  const { isValid, isDirty } = form.formState;
  const [failure, setFailure] = useState<{ error: PlayerError; host: string } | null>(null);
  const { run, busyWith } = useAction();
  const goHome = useGoHome();
  const liftGuard = useLeaveGuard(isDirty);
  // A failure is about what was tested, and an edit needs its room above the keyboard.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setFailure(null) }),
    [form],
  );

  function openHome(id: string): void {
    liftGuard();
    goHome(id);
  }

  function save(details: PlayerDetails): Promise<void> {
    return playerId
      ? run(
          'save',
          () => editPlayer(app, playerId, details),
          () => openHome(playerId),
        )
      : run(
          'save',
          () => app.players.add(details),
          (player) => openHome(player.id),
        );
  }

  async function test(details: PlayerDetails): Promise<boolean> {
    Keyboard.dismiss();
    setFailure(null);
    try {
      await testLogin(app, details, playerId);
      return true;
    } catch (error) {
      if (!(error instanceof PlayerError)) throw error;
      setFailure({ error, host: details.host });
      return false;
    }
  }

  function testAndSave(): void {
    const details = readPlayerForm(form.getValues());
    void run(
      'test',
      () => test(details),
      (hasPassed) => hasPassed && save(details),
    );
  }

  return (
    <Screen
      title={playerId ? 'Edit Player' : 'Add Player'}
      footer={
        <>
          {failure && (
            <Banner
              tone="danger"
              title={failure.error.message}
              actions={[
                isValid && {
                  label: 'Save anyway',
                  onPress: () => save(readPlayerForm(form.getValues())),
                },
                isPlayerError(failure.error, 'unreachable') && helpAction(failure.host),
              ]}
            />
          )}
          <Button
            label="Test & Save"
            isDisabled={!isValid}
            isBusy={busyWith !== null}
            onPress={testAndSave}
          />
        </>
      }
    >
      <Scroll>
        <PlayerFields isLocked={busyWith !== null} form={form} playerId={playerId} />
      </Scroll>
    </Screen>
  );
}
