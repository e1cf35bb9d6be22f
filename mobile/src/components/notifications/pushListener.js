import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { allowAlerts, showAlert } from '../../device/alerts';
import { i18n } from '../../i18n/index.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { markSeen } from '../../store/notifications.js';
import { createLocalPushService, localPushToken } from '../../store/pushService.js';
import { AlertBanner } from './alertBanner';
import { describeNotification } from './utils/describeNotification.js';
import { isShownBy, routeOf } from './utils/routeOf.js';

// Without the permission or the network there are no alerts, and the list still holds everything.
const doWithout = () => {};

const listen = () => (dispatch) => {
  const pushService = createLocalPushService(dispatch);
  allowAlerts(i18n.t('notifications')).catch(doWithout);
  dispatch(localPushToken()).then(pushService.register).catch(doWithout);

  function markOneSeen({ id, createdAt }) {
    if (id) dispatch(markSeen({ id, upTo: createdAt }));
  }

  const stops = [
    pushService.onReceive((notification) => {
      const isInFront = AppState.currentState !== 'background';
      if (isInFront && isShownBy(navigationRef.getCurrentRoute(), notification)) {
        // Reading a conversation marks its notification by itself.
        if (notification.kind !== 'message') markOneSeen(notification);
        return;
      }
      const { id, kind, target, createdAt } = notification;
      const text = describeNotification(notification);
      showAlert({ id, text, data: { id, kind, target, createdAt } }).catch(doWithout);
    }),
    pushService.onOpen((notification) => {
      markOneSeen(notification);
      navigationRef.navigate(...routeOf(notification));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};

/** Raises an alert for each notification, and opens what a tapped one is about. */
export function PushListener() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(listen()), [dispatch]);
  return <AlertBanner />;
}
