import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { showError } from '../../context/toasts.js';
import { useWrite } from '../../store/index.js';
import { markSeen, useNotificationList, useTestNotification } from '../../store/notifications.js';
import { EmptyState, IconButton, PagedList, Screen } from '../ui/index.js';
import { NotificationRow } from './notificationRow.js';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { menu } = useDialogs();
  const list = useNotificationList();
  const see = useWrite(markSeen);
  const [sendTest] = useTestNotification();
  const upTo = list.items.find(({ seen }) => !seen)?.createdAt;

  // On leaving, so that the new ones keep their mark while they are looked at.
  useEffect(() => {
    if (!upTo) return undefined;
    const stops = ['blur', 'beforeRemove'].map((event) =>
      navigation.addListener(event, () => see({ upTo })),
    );
    return () => stops.forEach((stop) => stop());
  }, [navigation, see, upTo]);

  const actions = [
    {
      label: t('settings'),
      icon: 'settings-outline',
      onPress: () => navigation.navigate('Settings'),
    },
    {
      label: t('sendTest'),
      icon: 'notifications-outline',
      onPress: () => sendTest().unwrap().catch(showError),
    },
  ];

  return (
    <Screen
      title={t('common:notifications')}
      right={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:options')}
          onPress={() => menu({ title: t('common:notifications'), actions })}
        />
      }
    >
      <PagedList
        query={list}
        items={list.items}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
