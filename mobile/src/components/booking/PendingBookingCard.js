import { useTranslation } from 'react-i18next';
import { useBookRide, usePendingBooking } from '../../hooks/booking';
import { useOpenBookedRide } from '../../hooks/bookingNavigation';
import { useIsOnline } from '../../hooks/connectivity';
import { formatPrice } from '../../i18n/format';
import { createStyles } from '../../styles/theme';
import { Button } from '../Button';
import { Card, Row } from '../Layout';
import { ErrorNotice, Notice } from '../Notice';

/** Resolves a booking whose response never arrived, also after a restart. Absent without one. */
export function PendingBookingCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const openBookedRide = useOpenBookedRide();
  const { request, lookup, dismissBooking } = usePendingBooking();
  const booking = useBookRide();
  // A refused retry clears `request`, and the refusal must stay on screen.
  const shownRequest = request ?? (booking.isError ? booking.variables : null);
  if (!shownRequest) return null;

  const { pickup, dropoff, expected_total_cents } = shownRequest;
  const summary = `${pickup.label} → ${dropoff.label} · ${formatPrice(expected_total_cents)}`;
  const ride = lookup.data;

  async function dismissCard() {
    await dismissBooking();
    booking.reset();
  }

  async function viewRide() {
    await dismissBooking();
    openBookedRide(ride);
  }

  return (
    <Card isFloating gap="sm" style={styles.card}>
      <Notice
        tone={ride ? 'success' : 'warning'}
        title={t(ride ? 'booking.pending.bookedTitle' : 'booking.pending.unknownTitle')}
        message={summary}
      />
      {!ride && <ErrorNotice error={booking.error} />}
      <Row gap="sm">
        <Button
          label={t(ride || !request ? 'common.close' : 'booking.pending.discard')}
          variant="text"
          size="small"
          // Discarding is safe only once the server has said whether the ride exists.
          isDisabled={Boolean(request) && ride === undefined}
          style={styles.action}
          onPress={dismissCard}
        />
        {ride && (
          <Button
            label={t('booking.pending.viewRide')}
            size="small"
            style={styles.action}
            onPress={viewRide}
          />
        )}
        {!ride && request && (
          <Button
            label={t('common.retry')}
            size="small"
            isLoading={booking.isPending}
            isDisabled={!isOnline}
            style={styles.action}
            onPress={() => booking.mutate(request, { onSuccess: openBookedRide })}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.md },
  action: { flex: 1 },
}));
