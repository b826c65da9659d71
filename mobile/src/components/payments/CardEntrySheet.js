import { useTranslation } from 'react-i18next';
import { Sheet } from '..';
import { useAdapters } from '../../hooks/adapters';

/** Hosts the provider's card form, which calls `onSubmit({ token, brand, last4 })`. */
export function CardEntrySheet({ isOpen, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { CardForm } = useAdapters();

  function submitAndClose(card) {
    onClose();
    onSubmit(card);
  }

  return (
    <Sheet isOpen={isOpen} title={t('money.cards.add')} onClose={onClose}>
      {isOpen && <CardForm onSubmit={submitAndClose} />}
    </Sheet>
  );
}
