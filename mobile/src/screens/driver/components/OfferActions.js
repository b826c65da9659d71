import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionPair } from './ActionPair';
import { DeclineSheet } from './DeclineSheet';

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
