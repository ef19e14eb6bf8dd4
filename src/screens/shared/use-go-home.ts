import { router, useNavigation } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';

import { routes } from './routes';

/** Goes back to a player's Home, but no further than a changed form that waits on the way. */
export function useGoHome(): (playerId: string) => void {
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();

  return (playerId) => {
    const beneath = (navigation.getState()?.routes ?? []).slice(0, -1).reverse();
    const screensToForm = beneath.findIndex(({ key }) => key in preventedRoutes) + 1;
    if (screensToForm > 0) router.dismiss(screensToForm);
    else router.dismissTo(routes.home(playerId));
  };
}
