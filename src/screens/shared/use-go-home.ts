import { router, useRoute } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';

import { routes } from './routes';

/** Goes to a player's Home, or just one screen back when a changed form waits under this one. */
export function useGoHome(): (playerId: string) => void {
  const { key } = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  const isOverForm = Object.keys(preventedRoutes).some((guarded) => guarded !== key);
  return (playerId) => (isOverForm ? router.back() : router.dismissTo(routes.home(playerId)));
}
