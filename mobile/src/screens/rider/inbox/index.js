import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Header, PagedList, Screen, TabHeader } from '../../../components';
import { DayLabel } from '../../../components/DayLabel';
import { PushPrompt } from '../../../components/PushPrompt';
import { useMarkReadWhenVisible, useNotifications } from '../../../hooks/inbox';
import { useProfile } from '../../../hooks/profile';
import { getNotificationRoute } from '../../../navigation/notificationRoutes';
import { NotificationBubble } from './components/NotificationBubble';

const PROMPT_BENEFITS = { parent: 'arrivals', driver: 'trips' };

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useNotifications();
  const notifications = query.data ?? [];
  const InboxHeader = role === 'child' ? TabHeader : Header;
  useMarkReadWhenVisible(notifications.filter((notification) => !notification.read_at).length);

  const renderNotification = (notification, index) => (
    <Column>
      <DayLabel
        instant={notification.created_at}
        previousInstant={notifications[index - 1]?.created_at}
      />
      <NotificationBubble
        notification={notification}
        onPress={() => navigation.navigate(...getNotificationRoute(notification, role))}
      />
    </Column>
  );

  return (
    <Screen header={<InboxHeader title={t('inbox.title')} />} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderNotification}
        header={<PushPrompt benefit={PROMPT_BENEFITS[role] ?? 'ride'} />}
        empty={
          <EmptyState
            icon="notifications-none"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
      />
    </Screen>
  );
}
