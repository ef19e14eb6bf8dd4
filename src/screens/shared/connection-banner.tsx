import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { PlayerError } from '../../player/player-error';
import { useApp } from '../../state/app';
import { acceptOtherPlayer } from '../../state/player-actions';
import { Banner } from '../../ui/banner';
import { type RemoteProps } from './for-player';
import { editPlayerAction, findAgainAction, helpAction } from './remedies';
import { useAction } from './use-action';

/** Says why the player cannot be controlled, and leads to the fix. Draws nothing when it can be. */
export function ConnectionBanner({ remote: { playerId, connection } }: RemoteProps): ReactNode {
  const app = useApp();
  const { run } = useAction(playerId);
  const { reachability, obstacle } = useSnapshot(connection.health);
  const findAgain = findAgainAction(playerId);

  if (obstacle === 'other-player') {
    const accept = {
      label: 'Use this player',
      onPress: () => run('accept', () => acceptOtherPlayer(app, playerId)),
    };
    return (
      <Banner
        tone="danger"
        title={new PlayerError(obstacle).message}
        message="Commands are on hold, so that nothing goes to the wrong TV."
        actions={[findAgain, accept]}
      />
    );
  }
  if (obstacle) {
    return (
      <Banner
        tone="danger"
        title={new PlayerError(obstacle).message}
        actions={[editPlayerAction(playerId), obstacle !== 'password-missing' && findAgain]}
      />
    );
  }
  if (reachability !== 'offline') return null;
  return (
    <Banner
      tone="caution"
      icon="cloud-offline"
      title="This player is offline"
      message="What you see here may be out of date."
      actions={[helpAction(app.players.get(playerId).host, playerId), findAgain]}
    />
  );
}
