import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Icon, Row, Text } from '../../../../components';
import { useAdapters } from '../../../../hooks/adapters';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime, formatDuration, formatTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const MAX_BOOKING_LEAD_DAYS = 180;
const DEFAULT_LEAD_MINUTES = 60;
const MINUTE_INTERVAL = 5;

function getInitialPickerValue(scheduledAt, now) {
  const date = scheduledAt ? max([scheduledAt, now]) : addMinutes(now, DEFAULT_LEAD_MINUTES);
  return roundToNearestMinutes(date, { nearestTo: MINUTE_INTERVAL, roundingMethod: 'ceil' });
}

/** `pickupAt` is the pickup time that the server can offer, if any. */
export function PickupTimeRow({ pickupAt, isInitiallyOpen = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useAdapters();
  const { scheduledAt } = useDraft();
  const { updateDraft } = useDraftActions();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(isInitiallyOpen);
  const isNow = scheduledAt === null;
  const isShifted = Boolean(pickupAt) && (isNow || !isEqual(pickupAt, scheduledAt));

  function confirmTime(date) {
    setIsPickerOpen(false);
    updateDraft({ scheduledAt: date.toISOString() });
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm" justify="space-between" canWrap>
        <Row>
          <Icon name="schedule" />
          <Text>{t('booking.time.pickup')}</Text>
        </Row>
        <Row
          gap="sm"
          canWrap
          role="radiogroup"
          aria-label={t('booking.time.title')}
          style={styles.choices}
        >
          <Chip
            label={t('booking.time.now')}
            isSelected={isNow}
            style={styles.chip}
            onPress={() => updateDraft({ scheduledAt: null })}
          />
          <Chip
            label={isNow ? t('booking.time.later') : formatDateTime(scheduledAt, now)}
            isSelected={!isNow}
            style={styles.chip}
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      </Row>
      {isShifted && (
        <Text variant="captionStrong" color="success" align="right">
          {t(isNow ? 'booking.time.earliest' : 'booking.time.planned', {
            time: formatTime(pickupAt),
            duration: formatDuration(differenceInSeconds(pickupAt, now)),
          })}
        </Text>
      )}
      {isPickerOpen && (
        <DateTimePicker
          title={t('booking.time.title')}
          value={getInitialPickerValue(scheduledAt, now)}
          minimumDate={now}
          maximumDate={addDays(now, MAX_BOOKING_LEAD_DAYS)}
          minuteInterval={MINUTE_INTERVAL}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.sm - 2 },
  chip: { paddingHorizontal: spacing.md - 2 },
  choices: { flexShrink: 1 },
}));
