import { ROUTES } from '@/navigation/routes';

/** Closes the current screen and shows the client's Activities, whether or not that client is in the stack. */
export function returnToActivities(navigation, linkId) {
  navigation.popTo(ROUTES.CLIENT, { linkId, screen: ROUTES.ACTIVITIES });
}
