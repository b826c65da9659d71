import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { ActionPair } from './ActionPair';

export function OfferActions({ trip, isBusy, onAction }) {
  const { t } = useTranslation();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <>
      <ActionPair
        secondary={{ label: t('driver.actions.decline'), onPress: () => setIsDeclining(true) }}
        primary={{
          label: t('driver.actions.accept'),
          icon: 'check',
          isLoading: isBusy,
          onPress: () => onAction('accept', trip.rides),
        }}
      />
      {isDeclining && (
        <DeclineSheet trip={trip} onAction={onAction} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}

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
