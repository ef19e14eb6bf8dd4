import { subnetOf } from './address';

export type LikelyCause = 'off-wifi' | 'other-subnet' | 'local-network-access' | 'player-off';

type Situation = {
  playerHost: string;
  /** The phone's address on Wi-Fi, or null when it is not on Wi-Fi. */
  phoneHost: string | null;
  /** iOS has a Local Network switch, and tells no app how it is set. */
  hasLocalNetworkSwitch: boolean;
  reachesAnotherPlayer: boolean;
};

export function likelyCause(situation: Situation): LikelyCause {
  const { playerHost, phoneHost, hasLocalNetworkSwitch, reachesAnotherPlayer } = situation;
  if (phoneHost === null) return 'off-wifi';
  if (subnetOf(phoneHost) !== subnetOf(playerHost)) return 'other-subnet';
  if (hasLocalNetworkSwitch && !reachesAnotherPlayer) return 'local-network-access';
  return 'player-off';
}
