import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useToast } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { formatTime } from '../../../../i18n/format';
import { calculateNoShowTime, listArrivalRides } from '../../../../services/driver/tripProgress';
import { ActionPair } from '../../components/ActionPair';
import { useExternalApps } from '../../hooks/useExternalApps';

const ACTION_ICONS = { arrive: 'place', pick_up: 'check', drop_off: 'flag' };

function getNextActionKind(stop) {
  if (stop.kind === 'dropoff') return 'drop_off';
  return stop.rides[0].arrived_at ? 'pick_up' : 'arrive';
}

export function StopActions({ stops, isBusy, onAction }) {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const showToast = useToast();
  const [stop] = stops;
  const kind = getNextActionKind(stop);

  function completeStep() {
    onAction(kind, kind === 'arrive' ? listArrivalRides(stops) : stop.rides);
    // After the last stop the trip leaves the screen, with no other sign of success.
    if (stops.length === 1) showToast(t('driver.dropoffRecorded'));
  }

  return (
    <>
      <ActionPair
        secondary={{
          label: t('driver.actions.navigate'),
          icon: 'navigation',
          onPress: () => openDirections(stop),
        }}
        primary={{
          label: t(`driver.actions.${kind}`),
          icon: ACTION_ICONS[kind],
          isLoading: isBusy,
          onPress: completeStep,
        }}
      />
      {kind === 'pick_up' && (
        <NoShowAction key={stop.rides[0].id} ride={stop.rides[0]} onAction={onAction} />
      )}
    </>
  );
}

function NoShowAction({ ride, onAction }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const noShowTime = calculateNoShowTime(ride);
  const isAllowed = useNow(5000) >= noShowTime;
  return (
    <>
      <Button
        variant={isAllowed ? 'outline' : 'text'}
        size={isAllowed ? 'driver' : 'small'}
        icon={isAllowed ? 'person-off' : 'schedule'}
        label={
          isAllowed
            ? t('driver.actions.no_show')
            : t('driver.actions.noShowFrom', { time: formatTime(noShowTime) })
        }
        isDisabled={!isAllowed}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('driver.confirm.noShow.title', { name: ride.rider_first_name })}
        message={t('driver.confirm.noShow.message')}
        confirmLabel={t('driver.confirm.noShow.label')}
        onConfirm={() => onAction('no_show', [ride])}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
