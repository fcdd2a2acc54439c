import { openClient } from '@/navigation/open-client';
import { ROUTES } from '@/navigation/routes';

/** Opens the screen that a notification, or the payload of its push, refers to. */
export function openNotificationSource(navigation, { kind, refId, linkId }) {
  if (kind === 'message') {
    openClient(navigation, linkId, ROUTES.MESSAGES);
  } else if (kind === 'completion') {
    navigation.navigate(ROUTES.ENTRY_DETAIL, { linkId, responseId: refId });
  } else {
    navigation.navigate(ROUTES.INVITATIONS);
  }
}
