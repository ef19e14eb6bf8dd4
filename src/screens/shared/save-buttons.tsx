import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { messageOf } from '../../model/user-error';
import { Button, ButtonRow } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { type RemoteProps } from './for-player';
import { routes } from './routes';
import { useAction } from './use-action';
import { useIsUsable } from './use-is-usable';

type Props<Saved> = RemoteProps & {
  /** Null while the form is not valid. It answers null when the user calls the save off. */
  save: (() => Promise<Saved | null>) | null;
  play(saved: Saved): Promise<void>;
  beforeLeaving(): void;
};

type Outcome = 'not-saved' | 'saved' | 'playing';

/** Save, and Save & Play. Once saved, the form is left even if the play fails, so nothing doubles. */
export function SaveButtons<Saved>({ remote, save, play, beforeLeaving }: Props<Saved>): ReactNode {
  const { run, busyWith } = useAction(remote.playerId);
  const [willPlay, setWillPlay] = useState(false);
  const isDisabled = !useIsUsable(remote) || save === null || busyWith !== null;

  async function submit(shouldPlay: boolean): Promise<Outcome> {
    setWillPlay(shouldPlay);
    const saved = await save?.();
    if (!saved) return 'not-saved';
    if (!shouldPlay) return 'saved';
    try {
      await play(saved);
      return 'playing';
    } catch (error) {
      showToast('error', `Saved, but it could not be played. ${messageOf(error)}`);
      return 'saved';
    }
  }

  function leave(outcome: Outcome): void {
    if (outcome === 'not-saved') return;
    beforeLeaving();
    if (outcome === 'playing') router.replace(routes.page(remote.playerId, 'now-playing'));
    else router.back();
  }

  return (
    <ButtonRow>
      <Button
        label="Save"
        kind="secondary"
        isDisabled={isDisabled}
        isBusy={busyWith !== null && !willPlay}
        onPress={() => run('save', () => submit(false), leave)}
      />
      <Button
        label="Save & Play"
        icon="play"
        isDisabled={isDisabled}
        isBusy={busyWith !== null && willPlay}
        onPress={() => run('save', () => submit(true), leave)}
      />
    </ButtonRow>
  );
}
