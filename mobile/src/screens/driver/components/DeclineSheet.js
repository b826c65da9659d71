import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';

export function DeclineSheet({ trip, onAction, onClose }) {
  const { t } = useTranslation();

  function declineTrip() {
    onClose();
    // Declining one ride returns its whole trip.
    onAction('decline', trip.rides.slice(0, 1));
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('driver.confirm.decline.title')}
      message={t('driver.confirm.decline.message')}
      confirmLabel={t('driver.confirm.decline.label')}
      onConfirm={declineTrip}
      onClose={onClose}
    />
  );
}
