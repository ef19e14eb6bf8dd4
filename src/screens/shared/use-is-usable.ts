import { useSnapshot } from 'valtio';

import { isUsable } from '../../state/connection/health';
import { type BasicRemote } from '../../state/remote';

/** False while the player is offline, or something stands in the way of every command. */
export function useIsUsable({ connection }: BasicRemote): boolean {
  return isUsable(useSnapshot(connection.health));
}
