import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, QueryState, SkeletonCards, SwitchRow, Text } from '..';
import { useProfile } from '../../hooks/profile';
import { formatPrice } from '../../i18n/format';
import { CardEntrySheet } from './CardEntrySheet';
import { PayerOption } from './PayerOption';
import { formatCard } from './formatCard';

function CreditOption({ selection, isDisabled }) {
  const { t } = useTranslation();
  const { amountCents, creditCents, hasEnoughCredit, method } = selection;
  const isSelected = method === 'credit';
  const isShort = !hasEnoughCredit && amountCents !== undefined;
  return (
    <PayerOption
      icon="account-balance-wallet"
      title={t('money.payer.credit')}
      subtitle={t(isShort ? 'money.payer.creditShort' : 'money.payer.creditAvailable', {
        balance: formatPrice(creditCents),
        shortfall: isShort && formatPrice(amountCents - creditCents),
      })}
      subtitleColor={isShort && isSelected ? 'danger' : undefined}
      isSelected={isSelected}
      disabled={isShort && !isSelected}
      onPress={() => isDisabled || selection.selectMethod('credit')}
    />
  );
}

function NewCardOption({ selection, isDisabled }) {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { method, newCard, savedCard } = selection;
  return (
    <>
      <PayerOption
        icon="add-card"
        title={newCard ? formatCard(newCard) : t('money.payer.newCard')}
        subtitle={t(newCard ? 'money.payer.changeCard' : 'money.payer.newCardHint')}
        isSelected={method === 'new_card'}
        onPress={() => isDisabled || setIsFormOpen(true)}
      />
      <CardEntrySheet
        isOpen={isFormOpen}
        onSubmit={selection.selectNewCard}
        onClose={() => setIsFormOpen(false)}
      />
      {method === 'new_card' && (
        <SwitchRow
          title={t('money.payer.saveCard')}
          subtitle={
            savedCard
              ? t('money.payer.replacesCard', { card: formatCard(savedCard) })
              : t('money.payer.saveCardHint')
          }
          value={selection.shouldSaveCard}
          isDisabled={isDisabled}
          onValueChange={selection.setShouldSaveCard}
        />
      )}
    </>
  );
}

/** `selection` comes from `usePayerSelection`. Set `isDisabled` while the payment is running. */
export function PayerPicker({ selection, isDisabled = false }) {
  const { t } = useTranslation();
  const isChild = useProfile().role === 'child';
  const { canAddCard, canUseCredit, method, savedCard } = selection;
  return (
    <QueryState query={selection.query} skeleton={<SkeletonCards count={1} />}>
      {() => (
        <Column gap="sm" role="radiogroup" aria-label={t('money.payer.title')}>
          <Text variant="bodyStrong">{t('money.payer.title')}</Text>
          {savedCard && (
            <PayerOption
              icon="credit-card"
              title={formatCard(savedCard)}
              subtitle={t('money.payer.savedCard', { expiry: savedCard.exp })}
              isSelected={method === 'saved_card'}
              onPress={() => isDisabled || selection.selectMethod('saved_card')}
            />
          )}
          {canUseCredit && <CreditOption selection={selection} isDisabled={isDisabled} />}
          {canAddCard && <NewCardOption selection={selection} isDisabled={isDisabled} />}
          {!canAddCard && !savedCard && !isChild && (
            <Notice message={t('money.cards.unavailable')} />
          )}
        </Column>
      )}
    </QueryState>
  );
}
