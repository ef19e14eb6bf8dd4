import { messageOf } from '../../model/user-error';
import { isPlayerError, needsLogin } from '../../player/player-error';
import { useApp } from '../../state/app';
import { type Action } from '../../ui/text-buttons';
import { showToast } from '../../ui/toast';
import { editPlayerAction, helpAction } from './remedies';

/** Shows a failure as a toast, with a way to put it right when it is about this player. */
export function useErrorToast(playerId?: string): (error: unknown) => void {
  const { players } = useApp();

  function toastActionFor(error: unknown): Action | undefined {
    const player = players.state.all.find((each) => each.id === playerId);
    if (!player) return undefined;
    if (isPlayerError(error, 'unreachable')) return helpAction(player.host, player.id);
    return needsLogin(error) ? editPlayerAction(player.id) : undefined;
  }

  return (error) => showToast('error', messageOf(error), toastActionFor(error));
}
