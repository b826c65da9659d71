import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';
import { ReceiptButton } from '../../../../components/rides/ReceiptButton';
import { useStartBooking } from '../../../../hooks/bookingNavigation';
import { useIsOnline } from '../../../../hooks/connectivity';
import { createStyles } from '../../../../styles/theme';

export function RideActions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { bookAgain, bookReturn } = useStartBooking();
  const buttonProps = { size: 'small', isDisabled: !isOnline, style: styles.button };

  if (ride.payment_status === 'declined' && ride.state === 'requested') {
    return (
      <Button
        {...buttonProps}
        label={t('rides.payNow')}
        onPress={() => navigation.navigate('RidePayment', { rideId: ride.id })}
      />
    );
  }
  if (!ride.ended_at) return null;
  return (
    <Row gap="sm" canWrap>
      <Button
        {...buttonProps}
        variant="outline"
        icon="replay"
        label={t('rides.bookAgain')}
        onPress={() => bookAgain(ride)}
      />
      {ride.state === 'completed' && (
        <Button
          {...buttonProps}
          variant="outline"
          icon="swap-horiz"
          label={t('rides.bookReturn')}
          onPress={() => bookReturn(ride)}
        />
      )}
      {ride.has_receipt && <ReceiptButton ride={ride} variant="text" style={styles.button} />}
    </Row>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
