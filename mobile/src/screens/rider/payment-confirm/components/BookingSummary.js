import { addSeconds } from 'date-fns/addSeconds';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, RouteStrip, Text } from '../../../../components';
import { describeLoad } from '../../../../components/rides/describeLoad';
import { useDraft } from '../../../../hooks/bookingDraft';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime, formatTime } from '../../../../i18n/format';
import { hasTransportNumber } from '../../../../services/bookingRequests';

export function BookingSummary({ quote, option, isShared }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const now = useNow();
  const pickupAt = option.pickup_at;
  const details = [
    describeLoad(draft),
    hasTransportNumber(option.service) && draft.transportNumber.trim(),
    pickupAt &&
      t('booking.confirm.arrival', { time: formatTime(addSeconds(pickupAt, quote.duration_s)) }),
  ].filter(Boolean);

  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" canWrap>
        {pickupAt && <Text variant="h4">{formatDateTime(pickupAt, now)}</Text>}
        <Row gap="xs">
          {!(isShared && option.service === 'private') && (
            <Badge label={t(`common.services.${option.service}`)} />
          )}
          {isShared && <Badge tone="success" icon="groups" label={t('rides.card.shared')} />}
        </Row>
      </Row>
      <RouteStrip from={quote.pickup.label} to={quote.dropoff.label} />
      <Text variant="small" color="textSecondary">
        {details.join(' · ')}
      </Text>
      {draft.note.trim() !== '' && (
        <Text variant="small" color="textSecondary">
          {t('booking.confirm.note', { note: draft.note.trim() })}
        </Text>
      )}
    </Card>
  );
}
