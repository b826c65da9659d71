import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconBadge, Row, Text, Touchable } from '../../../../components';
import { formatTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const BOOKED = { icon: 'event-available', tone: 'info' };
const CANCELLED = { icon: 'event-busy', tone: 'danger' };
const NO_SHOW = { icon: 'person-off', tone: 'danger' };
const NOT_SHARED = { icon: 'person', tone: 'warning' };
// For a kind that a newer server has added.
const DEFAULT_APPEARANCE = { icon: 'notifications', tone: 'info' };
const KIND_APPEARANCES = {
  ride_booked: BOOKED,
  ride_assigned: { icon: 'account-circle', tone: 'info' },
  driver_arrived: { icon: 'airport-shuttle', tone: 'success' },
  group_formed: { icon: 'group', tone: 'success' },
  group_dissolved: NOT_SHARED,
  fallback_applied: NOT_SHARED,
  payment_failed: { icon: 'credit-card-off', tone: 'danger' },
  ride_expired: CANCELLED,
  ride_cancelled: CANCELLED,
  ride_no_show: NO_SHOW,
  child_booked: BOOKED,
  child_picked_up: { icon: 'near-me', tone: 'info' },
  child_arrived: { icon: 'check-circle', tone: 'success' },
  child_cancelled: CANCELLED,
  child_no_show: NO_SHOW,
  child_credit_low: { icon: 'account-balance-wallet', tone: 'warning' },
  trip_assigned: BOOKED,
  trip_unassigned: { icon: 'swap-horiz', tone: 'warning' },
  trip_cancelled: CANCELLED,
  support_replied: { icon: 'chat', tone: 'info' },
};

export function NotificationBubble({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Showing a message marks it as read, so it stays highlighted until the user leaves the screen.
  const [isNew, setIsNew] = useState(!notification.read_at);
  useFocusEffect(useCallback(() => () => setIsNew(false), []));
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm" align="flex-end">
        <IconBadge size={36} {...(KIND_APPEARANCES[notification.kind] ?? DEFAULT_APPEARANCE)} />
        <Card gap="xs" style={[styles.bubble, isNew && styles.newBubble]}>
          <Row gap="sm" align="baseline">
            <Text variant="smallStrong" style={styles.title}>
              {notification.title}
            </Text>
            <Text
              variant={isNew ? 'captionStrong' : 'caption'}
              color={isNew ? 'accent' : 'textSecondary'}
            >
              {isNew && `${t('inbox.new')} · `}
              {formatTime(notification.created_at)}
            </Text>
          </Row>
          <Text variant="small">{notification.body.replaceAll(' €', '\u00a0€')}</Text>
        </Card>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: {
    flex: 1,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    borderBottomLeftRadius: spacing.xs,
  },
  newBubble: { backgroundColor: colors.tint },
  title: { flex: 1 },
}));
