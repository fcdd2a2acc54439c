import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useMarkNotificationRead, useSavePushToken } from '@/api/notifications';
import { queryKeys } from '@/api/query-keys';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsAppActive } from '@/security/use-is-app-active';
import { useServices } from '@/services/services-context';

import { openNotificationSource } from './open-notification-source';
import { usePushStatus } from './use-push-status';

/** Connects the push service to the server, the notification list and the navigator. */
export function usePushNotifications() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  usePushTokenUpload();
  usePushTaps();
  useEffect(
    () => push.onReceive(() => queryClient.invalidateQueries({ queryKey: queryKeys.notifications })),
    [push, queryClient],
  );
}

function usePushTokenUpload() {
  const token = usePushStatus()?.token;
  const isOnline = useIsOnline();
  const { mutate: savePushToken } = useSavePushToken();

  useEffect(() => {
    if (token && isOnline) {
      savePushToken(token);
    }
  }, [isOnline, savePushToken, token]);
}

// A tap is held until the app is in the foreground and unlocked.
function usePushTaps() {
  const { push } = useServices();
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const { mutate: markNotificationRead } = useMarkNotificationRead();
  const [tappedPush, setTappedPush] = useState(null);
  const openedPushRef = useRef(null);

  useEffect(() => push.onOpen(({ data }) => setTappedPush({ ...data })), [push]);

  useEffect(() => {
    if (isAppActive && tappedPush !== openedPushRef.current) {
      openedPushRef.current = tappedPush;
      openNotificationSource(navigation, tappedPush);
      markNotificationRead(tappedPush.notificationId);
    }
  }, [isAppActive, markNotificationRead, navigation, tappedPush]);
}
