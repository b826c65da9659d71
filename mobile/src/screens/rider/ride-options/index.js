import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, ErrorNotice, Header, Screen, Text } from '../../../components';
import { BookingChildNotice } from '../../../components/booking/BookingChildNotice';
import { UnavailableNotice } from '../../../components/booking/UnavailableNotice';
import { getPriceFootnote } from '../../../components/booking/getPriceFootnote';
import { requireDraftRoute } from '../../../components/booking/requireDraftRoute';
import { PriceBreakdown } from '../../../components/rides/PriceBreakdown';
import { formatPrice } from '../../../i18n/format';
import { CountRow } from './components/CountRow';
import { EditableRoute } from './components/EditableRoute';
import { ExtrasRow } from './components/ExtrasRow';
import { PickupTimeRow } from './components/PickupTimeRow';
import { ServiceTiles, ServiceTilesSkeleton } from './components/ServiceTiles';
import { SharingRow } from './components/SharingRow';
import { TransportNumberField } from './components/TransportNumberField';
import { useRideOptions } from './hooks/useRideOptions';
import { useStyles } from './styles';

/** Param: `shouldAskTime` opens the time picker at once. */
function RideOptions({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useRideOptions();
  const { quote, option } = flow;
  // In the footer, so that the shared price is never on screen without the private one.
  const priceFootnote = option && getPriceFootnote(option);
  const continueLabel = option
    ? t('booking.options.continue', { price: formatPrice(option.price.total_cents) })
    : t('common.continue');

  return (
    <Screen
      header={<Header title={t('booking.options.title')} step={2} stepCount={3} />}
      footer={
        <>
          {priceFootnote && (
            <Text variant="small" color="textSecondary" align="center">
              {priceFootnote}
            </Text>
          )}
          <Button
            label={continueLabel}
            isLoading={flow.isUpdating}
            isDisabled={!flow.canContinue}
            onPress={flow.openConfirmation}
          />
        </>
      }
    >
      <BookingChildNotice />
      <EditableRoute />
      <ErrorNotice error={flow.error} onRetry={flow.reloadQuote} />
      {quote && !option && <UnavailableNotice quote={quote} />}
      {flow.isLoading && <ServiceTilesSkeleton />}
      {quote && <ServiceTiles quote={quote} selectedOption={option} />}
      <Card gap="xs" style={styles.settings}>
        <PickupTimeRow
          pickupAt={flow.isUpdating ? null : option?.pickup_at}
          isInitiallyOpen={route.params?.shouldAskTime}
        />
        <Divider />
        <CountRow field="passengers" icon="people" label={t('booking.options.passengers')} />
        <Divider />
        <SharingRow option={option} />
        <Divider />
        <ExtrasRow />
      </Card>
      {option && <TransportNumberField service={option.service} />}
      {option && <PriceBreakdown price={option.price} />}
    </Screen>
  );
}

export const RideOptionsScreen = requireDraftRoute(RideOptions);
