import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useBackgroundPermission } from '../../../../hooks/driver';
import { formatDuration } from '../../../../i18n/format';

// A start cannot be undone, so one this far ahead of the pickup needs a confirmation.
const EARLY_START_S = 3 * 60 * 60;

export function StartAction({ rides, stop, isBusy, onAction }) {
  const { t } = useTranslation();
  const { permission } = useBackgroundPermission();
  const [isConfirming, setIsConfirming] = useState(false);
  const leadTimeS = (Date.parse(stop.planned_at) - useNow()) / 1000;

  function startRides() {
    setIsConfirming(false);
    onAction('start', rides);
  }

  return (
    <>
      <Button
        size="driver"
        icon="play-arrow"
        label={t('driver.actions.start')}
        isLoading={isBusy}
        isDisabled={permission !== 'granted'}
        onPress={() => (leadTimeS > EARLY_START_S ? setIsConfirming(true) : startRides())}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('driver.confirm.earlyStart.title')}
        message={t('driver.confirm.earlyStart.message', { duration: formatDuration(leadTimeS) })}
        confirmLabel={t('driver.confirm.earlyStart.label')}
        onConfirm={startRides}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
