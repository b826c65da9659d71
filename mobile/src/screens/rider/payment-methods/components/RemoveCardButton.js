import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../../components';
import { formatCard } from '../../../../components/payments/formatCard';
import { useRemoveCard } from '../../../../hooks/wallet';

export function RemoveCardButton({ card }) {
  const { t } = useTranslation();
  const removal = useRemoveCard();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button label={t('money.cards.remove')} variant="text" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('money.cards.removeTitle', { card: formatCard(card) })}
        message={t('money.cards.removeMessage')}
        confirmLabel={t('money.cards.removeConfirm')}
        mutation={removal}
        onConfirm={() => removal.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
