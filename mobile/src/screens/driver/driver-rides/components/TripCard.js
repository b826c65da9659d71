import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useSubmitDriverAction } from '../../../../hooks/driver';
import { formatDateTime } from '../../../../i18n/format';
import { DeclineSheet } from '../../components/DeclineSheet';
import { LoadChips } from '../../components/LoadChips';
import { OfferActions } from '../../components/OfferActions';
import { StopList } from '../../components/StopList';

const PHASE_APPEARANCES = {
  offered: { tone: 'warning', icon: 'error' },
  accepted: { tone: 'success', icon: 'check-circle' },
  started: { tone: 'info', icon: 'near-me' },
};

export function TripCard({ trip }) {
  const { t } = useTranslation();
  const now = useNow();
  const submitAction = useSubmitDriverAction();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="bodyStrong">{formatDateTime(trip.stops[0].planned_at, now)}</Text>
        <Badge label={t(`driver.phase.${trip.phase}`)} {...PHASE_APPEARANCES[trip.phase]} />
      </Row>
      <StopList stops={trip.stops} />
      <LoadChips rides={trip.rides} />
      {trip.phase === 'offered' && <OfferActions trip={trip} onAction={submitAction} />}
      {trip.phase === 'accepted' && (
        <Button
          variant="text"
          label={t('driver.actions.decline')}
          onPress={() => setIsDeclining(true)}
        />
      )}
      {isDeclining && (
        <DeclineSheet trip={trip} onAction={submitAction} onClose={() => setIsDeclining(false)} />
      )}
    </Card>
  );
}
