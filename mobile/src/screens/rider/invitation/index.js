import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, QueryState, Screen, SkeletonCards } from '../../../components';
import { useInvitation } from '../../../hooks/booking';
import { useStartBooking } from '../../../hooks/bookingNavigation';
import { useIsOnline } from '../../../hooks/connectivity';
import { InvitationCard } from './components/InvitationCard';

const UNKNOWN_TOKEN_CODES = ['not_found', 'invalid_request'];

export function InvitationScreen({ route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useInvitation(token);
  const isUnknown = UNKNOWN_TOKEN_CODES.includes(query.error?.code);
  const invitation = isUnknown ? undefined : query.data;

  return (
    <Screen
      header={<Header title={t('booking.invitation.title')} />}
      footer={(invitation || isUnknown) && <MainAction token={token} invitation={invitation} />}
      onRefresh={query.refetch}
    >
      {isUnknown ? (
        <EmptyState
          icon="link-off"
          tone="neutral"
          title={t('booking.invitation.unknown.title')}
          message={t('booking.invitation.unknown.message')}
        />
      ) : (
        <QueryState query={query} skeleton={<SkeletonCards count={2} />}>
          {(data) => <InvitationCard invitation={data} />}
        </QueryState>
      )}
    </Screen>
  );
}

function MainAction({ token, invitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { joinInvitation, startBooking } = useStartBooking();

  if (invitation?.own_ride_id) {
    return (
      <Button
        label={t('booking.invitation.viewRide')}
        onPress={() => navigation.replace('RideStatus', { rideId: invitation.own_ride_id })}
      />
    );
  }
  if (invitation?.status === 'open') {
    return (
      <Button
        label={t('booking.invitation.join')}
        isDisabled={!isOnline}
        onPress={() => joinInvitation(token, invitation)}
      />
    );
  }
  const pickup = invitation?.suggested_pickup ?? null;
  const dropoff = invitation?.suggested_dropoff ?? null;
  return (
    <Button
      label={t('booking.invitation.bookOwn')}
      isDisabled={!isOnline}
      onPress={() => startBooking({ pickup, dropoff })}
    />
  );
}
