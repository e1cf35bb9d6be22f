import * as Notifications from 'expo-notifications';

const CHANNEL = 'activity';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android asks for the permission only once there is a channel; iOS ignores channels. */
export async function allowAlerts(channelName) {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

/** An alert replaces an earlier one with its `id`. `data` comes back when it is tapped. */
export async function showAlert({ id, text, data }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body: text, data },
    trigger: { channelId: CHANNEL },
  });
}

/** Calls back with the `data` of each tapped alert, first with the one that started the app. */
export function onAlertOpened(listener) {
  function take(response) {
    // Or the next sign-in would open it again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const startedWith = Notifications.getLastNotificationResponse();
  if (startedWith) take(startedWith);
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
