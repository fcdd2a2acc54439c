import { ROUTES } from './routes';

/** Opens a client's `tab`, returning to that client's screen if it is already in the stack. */
export function openClient(navigation, linkId, tab = ROUTES.OVERVIEW, params = undefined) {
  navigation.navigate(ROUTES.CLIENT, { linkId, screen: tab, params }, { pop: true });
}
