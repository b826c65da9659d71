import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Row } from '../../../../components';
import { useStartBooking } from '../../../../hooks/bookingNavigation';
import { useIsOnline } from '../../../../hooks/connectivity';
import { describeRideReceipt, useShareDocument } from '../../../../hooks/documents';
import { useProfile } from '../../../../hooks/profile';
import { useShareRide } from '../../../../hooks/rideStatus';
import { formatPrice } from '../../../../i18n/format';
import { CancelSheet } from './CancelSheet';
import { RoundAction } from './RoundAction';

export function RideActions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isChild = useProfile().role === 'child';
  const { bookAgain, bookReturn } = useStartBooking();
  const shareRide = useShareRide(ride);
  const shareReceipt = useShareDocument();
  const [isCancelling, setIsCancelling] = useState(false);
  const hasEnded = ride.ended_at !== null;
  const isUnpaid = ride.state === 'requested';
  const canCancel = ride.cancellation_fee_cents !== null;

  return (
    <>
      <ErrorNotice error={shareRide.error ?? shareReceipt.error} />
      {isUnpaid && ride.payment_status === 'declined' && (
        <Button
          label={t('rideStatus.actions.pay', { price: formatPrice(ride.price_cents) })}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('RidePayment', { rideId: ride.id })}
        />
      )}
      {hasEnded && (
        <Button
          label={t('rideStatus.actions.bookAgain')}
          icon="replay"
          isDisabled={!isOnline}
          onPress={() => bookAgain(ride)}
        />
      )}
      <Row gap="xs" align="flex-start">
        {!hasEnded && !isUnpaid && !isChild && (
          <RoundAction
            icon="ios-share"
            label={t('rideStatus.actions.share')}
            isLoading={shareRide.isPending}
            isDisabled={ride.can_invite && !isOnline}
            onPress={() => shareRide.mutate()}
          />
        )}
        {ride.has_receipt && (
          <RoundAction
            icon="receipt-long"
            label={t('rideStatus.actions.receipt')}
            isLoading={shareReceipt.isPending}
            isDisabled={!isOnline}
            onPress={() => shareReceipt.mutate(describeRideReceipt(ride))}
          />
        )}
        {['confirmed', 'picked_up', 'completed'].includes(ride.state) && (
          <RoundAction
            icon="swap-vert"
            label={t('rideStatus.actions.bookReturn')}
            isDisabled={!isOnline}
            onPress={() => bookReturn(ride)}
          />
        )}
        <RoundAction
          icon="chat"
          label={t('rideStatus.actions.support')}
          onPress={() =>
            navigation.navigate('Support', { rideId: ride.id, reference: ride.reference })
          }
        />
        {canCancel && (
          <RoundAction
            icon="close"
            tone="danger"
            label={t('rideStatus.actions.cancel')}
            isDisabled={!isOnline}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </Row>
      {canCancel && isCancelling && (
        <CancelSheet ride={ride} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
