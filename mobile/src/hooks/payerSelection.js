import { useState } from 'react';
import { useAdapters } from './adapters';
import { usePaymentOptions } from './wallet';

function getDefaultMethod({ savedCard, canAddCard, canUseCredit, hasEnoughCredit }) {
  if (canUseCredit && hasEnoughCredit) return 'credit';
  if (savedCard) return 'saved_card';
  return canUseCredit && !canAddCard ? 'credit' : null;
}

function buildPayer(method, newCard, shouldSaveCard) {
  if (method !== 'new_card') return method && { method };
  return { method, card_token: newCard.token, should_save_card: shouldSaveCard };
}

/**
 * The state of a `PayerPicker`. `payer` is the `Payer` of the request, or null until one is chosen.
 * It never changes by itself, so a retry repeats the same request even if the balance has changed.
 */
export function usePayerSelection({ amountCents, canUseCredit = true }) {
  const { CardForm } = useAdapters();
  const query = usePaymentOptions();
  const [method, setMethod] = useState(null);
  const [newCard, setNewCard] = useState(null);
  const [shouldSaveCard, setShouldSaveCard] = useState(true);

  const canPayByCard = Boolean(query.data?.is_card_payment_available);
  const creditCents = query.data?.credit_cents ?? 0;
  const options = {
    savedCard: canPayByCard ? query.data.saved_card : null,
    canAddCard: canPayByCard && Boolean(CardForm),
    canUseCredit,
    creditCents,
    hasEnoughCredit: creditCents >= amountCents,
  };
  const defaultMethod = query.data && amountCents !== undefined && getDefaultMethod(options);
  if (!method && defaultMethod) setMethod(defaultMethod);

  return {
    ...options,
    query,
    amountCents,
    method,
    newCard,
    shouldSaveCard,
    payer: buildPayer(method, newCard, shouldSaveCard),
    selectMethod: setMethod,
    setShouldSaveCard,
    selectNewCard(card) {
      setNewCard(card);
      setMethod('new_card');
    },
  };
}
