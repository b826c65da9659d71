import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/area';
import { useDraft, useDraftActions } from '../../hooks/bookingDraft';
import { useNow } from '../../hooks/clock';
import { formatDateTime, formatLongDate } from '../../i18n/format';
import { isSamePoint } from '../../utils/geometry';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Card, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Returns the option of the service that the route needs: airport, station or private. */
function findRouteOption({ pickup, dropoff, options }, destinations = []) {
  const destination = destinations.find(
    (candidate) => isSamePoint(candidate, pickup) || isSamePoint(candidate, dropoff),
  );
  return options.find(({ service }) => service === (destination?.kind ?? 'private'));
}

/** Explains why `option` (default: the one for the route) is unavailable, and offers other times. */
export function UnavailableNotice({ quote, option: selectedOption }) {
  const { t } = useTranslation();
  const { isShared } = useDraft();
  const { updateDraft } = useDraftActions();
  const { data: area } = useArea();
  const option = selectedOption ?? findRouteOption(quote, area?.destinations);
  const message = option.start_date
    ? t('booking.options.startsOnNotice', { date: formatLongDate(option.start_date) })
    : t(`booking.options.unavailable.${option.unavailable_reason}`);
  const hasAlternatives = quote.alternative_times.length > 0;
  const canShare =
    !isShared && option.matching_ride_count > 0 && !option.sharing_unavailable_reason;
  if (!hasAlternatives && !canShare) return <Notice tone="warning" title={message} />;
  return (
    <Card>
      <Notice tone="warning" title={message} />
      {hasAlternatives && <AlternativeTimes times={quote.alternative_times} />}
      {canShare && (
        <Button
          label={t('booking.options.joinMatch')}
          icon="groups"
          variant="outline"
          size="small"
          onPress={() => updateDraft({ isShared: true })}
        />
      )}
    </Card>
  );
}

function AlternativeTimes({ times }) {
  const { t } = useTranslation();
  const now = useNow();
  const { updateDraft } = useDraftActions();
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('booking.options.alternativeTimes')}
      </Text>
      <Row gap="sm" canWrap>
        {times.map((scheduledAt) => (
          <Chip
            key={scheduledAt}
            icon="schedule"
            label={formatDateTime(scheduledAt, now)}
            onPress={() => updateDraft({ scheduledAt })}
          />
        ))}
      </Row>
    </>
  );
}
