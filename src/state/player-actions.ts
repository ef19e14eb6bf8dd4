import { type Address, formatAddress } from '../model/address';
import { isOtherPlayer, type PlayerDetails } from '../model/player';
import { messageOf, UserError } from '../model/user-error';
import { type App } from './app';

/** Signs in with the editor's details and saves nothing. An empty password means the stored one. */
export async function testLogin(
  { services, players }: App,
  details: PlayerDetails,
  playerId: string | null,
): Promise<void> {
  const password =
    details.password === '' && playerId ? players.loginOf(playerId).password : details.password;
  await services.createClient({ ...details, password }).getStatus();
}

export async function editPlayer(
  { players, remotes }: App,
  playerId: string,
  details: PlayerDetails,
): Promise<void> {
  await players.edit(playerId, details);
  remotes.reconnect(playerId);
}

/** Asks first, then removes all that the phone holds for the player. The player is sent nothing. */
export async function deletePlayer(
  { services, players, remotes, uploads }: App,
  playerId: string,
): Promise<void> {
  const isManual = remotes.basic(playerId).playback.state.onTv.mode === 'manual';
  const isConfirmed = await services.dialogs.confirm({
    title: `Delete “${players.get(playerId).name}”?`,
    message: `Its password and saved lists are removed from this phone. The player itself is not changed${isManual ? ', so its TV stays in Manual mode' : ''}.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await players.remove(playerId);
  remotes.close(playerId);
  uploads.discardAllFor(playerId);
  // The picture cache cannot remove one player's pictures alone.
  await services.pictures.clearCache();
}

/** Asks first, then takes the device that now answers at the address as this player. */
export async function acceptOtherPlayer(
  { services, players, remotes }: App,
  playerId: string,
): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: `Use this player as “${players.get(playerId).name}”?`,
    message:
      'Do this if the player was replaced. Commands will go to the TV of the one that answers now.',
    confirmLabel: 'Use this player',
  });
  if (!isConfirmed) return;
  const { connection, playback } = remotes.basic(playerId);
  players.note(playerId, { serial: null });
  connection.reconnect();
  playback.forget();
}

/**
 * Signs in at an address that the user picked, and moves the player there if it is the same one.
 * A saved player that held the address gets this one's old address.
 */
export async function moveIfSamePlayer(
  { services, players, remotes }: App,
  playerId: string,
  address: Address,
): Promise<boolean> {
  const { name, serial } = players.get(playerId);
  const status = await services
    .createClient({ ...players.loginOf(playerId), ...address })
    .getStatus();
  if (isOtherPlayer(serial, status.serial)) {
    throw new UserError(`${formatAddress(address)} is a different player, not “${name}”.`);
  }
  const isSame =
    (serial !== null && serial === status.serial) ||
    (await services.dialogs.confirm({
      title: `Is ${formatAddress(address)} “${name}”?`,
      message:
        'The login works, but there is no serial number to compare. Check the address on the TV.',
      confirmLabel: 'Use this address',
    }));
  if (!isSame) return false;
  for (const moved of players.move(playerId, address)) remotes.reconnect(moved.id);
  return true;
}

/** Hands every TV in Manual mode back, side by side, and names those that failed. */
export async function allBackToSignage({ players, remotes }: App): Promise<void> {
  const failures: string[] = [];
  await Promise.all(
    players.state.all.map(async ({ id, name }) => {
      const { playback } = remotes.basic(id);
      try {
        if (playback.state.onTv.mode === 'manual') await playback.backToSignage();
      } catch (error) {
        failures.push(`${name}: ${messageOf(error)}`);
      }
    }),
  );
  if (failures.length > 0) throw new UserError(failures.join('\n'));
}
