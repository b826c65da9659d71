import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Row, Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { formatReference, formatTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

export function MessageBubble({ message, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = message.from_role !== 'operator';
  const hasFailed = message.status === 'failed';
  const color = isOwn && !hasFailed ? 'onPrimary' : 'text';
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Card
        gap="xs"
        style={[styles.bubble, isOwn ? styles.own : styles.reply, hasFailed && styles.failed]}
      >
        {Boolean(message.ride_reference) && (
          <Row gap="xs">
            <Icon name="receipt-long" size={14} color={color} />
            <Text variant="captionStrong" color={color}>
              {t('support.aboutRide', { reference: formatReference(message.ride_reference) })}
            </Text>
          </Row>
        )}
        <Text color={color} selectable>
          {message.body}
        </Text>
      </Card>
      {hasFailed ? (
        <FailureActions onRetry={onRetry} onDiscard={onDiscard} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {describeDelivery(message, t)}
        </Text>
      )}
    </Column>
  );
}

function describeDelivery(message, t) {
  if (message.status === 'sending') return t('support.sending');
  const key = message.from_role === 'operator' ? 'support.repliedAt' : 'support.sentAt';
  return t(key, { name: message.author_first_name, time: formatTime(message.sent_at) });
}

function FailureActions({ onRetry, onDiscard }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Row gap="xs" justify="flex-end" canWrap>
      <Icon name="error" size={16} color="danger" />
      <Text variant="captionStrong" color="danger" role="alert">
        {t('support.notSent')}
      </Text>
      <Button label={t('support.discard')} variant="text" size="small" onPress={onDiscard} />
      <Button
        label={t('common.retry')}
        variant="outline"
        size="small"
        isDisabled={!isOnline}
        onPress={onRetry}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: { maxWidth: '85%', paddingVertical: spacing.sm + 2, borderRadius: radii.chip },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs },
  reply: { borderBottomLeftRadius: spacing.xs },
  failed: { backgroundColor: colors.tones.danger.tint },
}));
