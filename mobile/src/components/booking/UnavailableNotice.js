import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/area';
import { useDraftActions } from '../../hooks/bookingDraft';
import { useNow } from '../../hooks/useNow';
import { formatDateTime, formatLongDate } from '../../i18n/format';
import { isSamePoint } from '../../utils/geometry';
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
  const now = useNow();
  const { updateDraft } = useDraftActions();
  const { data: area } = useArea();
  const option = selectedOption ?? findRouteOption(quote, area?.destinations);
  const message = option.start_date
    ? t('booking.options.startsOnNotice', { date: formatLongDate(option.start_date) })
    : t(`booking.options.unavailable.${option.unavailable_reason}`);
  if (quote.alternative_times.length === 0) return <Notice tone="warning" title={message} />;
  return (
    <Card>
      <Notice tone="warning" title={message} />
      <Text variant="small" color="textSecondary">
        {t('booking.options.alternativeTimes')}
      </Text>
      <Row gap="sm" canWrap>
        {quote.alternative_times.map((scheduledAt) => (
          <Chip
            key={scheduledAt}
            icon="schedule"
            label={formatDateTime(scheduledAt, now)}
            onPress={() => updateDraft({ scheduledAt })}
          />
        ))}
      </Row>
    </Card>
  );
}
