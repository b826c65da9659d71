import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useAdapters } from '../../hooks/adapters';
import { useProfile } from '../../hooks/profile';
import { usePushRegistration } from '../../hooks/push';
import { navigationRef } from '../../navigation/navigationRef';
import { getNotificationRoute } from '../../navigation/notificationRoutes';

/** Connects push notifications to the signed-in user. Mounted once the navigator is ready. */
export function NotificationEffects() {
  const { push } = useAdapters();
  const store = useStore();
  const { id: userId, role } = useProfile() ?? {};
  usePushRegistration();

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        // A notification of the phone's previous user opens nothing.
        if (data.user_id === userId) navigationRef.navigate(...getNotificationRoute(data, role));
      }),
    [push, role, userId],
  );

  useEffect(
    () => () => {
      // Keeps a family's messages from the phone's next user.
      if (store.getState().session.status !== 'signedIn') push.dismissAll();
    },
    [push, store],
  );

  return null;
}
