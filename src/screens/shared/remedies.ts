import { router } from 'expo-router';

import { type Action } from '../../ui/text-buttons';
import { routes } from './routes';

export function editPlayerAction(playerId: string): Action {
  return { label: 'Edit player', onPress: () => router.navigate(routes.page(playerId, 'edit')) };
}

export function findAgainAction(playerId: string): Action {
  return { label: 'Find it again', onPress: () => router.navigate(routes.find(playerId)) };
}

export function helpAction(host: string, playerId?: string): Action {
  return { label: 'Connection help', onPress: () => router.navigate(routes.help(host, playerId)) };
}
