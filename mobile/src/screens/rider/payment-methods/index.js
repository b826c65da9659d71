import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Header,
  ListRow,
  QueryState,
  Screen,
  Text,
  useToast,
} from '../../../components';
import { CardEntrySheet } from '../../../components/payments/CardEntrySheet';
import { useAdapters } from '../../../hooks/adapters';
import { useIsOnline } from '../../../hooks/connectivity';
import { usePaymentOptions, useSaveCard } from '../../../hooks/wallet';
import { formatPrice } from '../../../i18n/format';
import { RemoveCardButton } from './components/RemoveCardButton';
import { SavedCardFace } from './components/SavedCardFace';

export function PaymentMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const { CardForm } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const query = usePaymentOptions();
  const saving = useSaveCard();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const savedCard = query.data?.saved_card;
  const canAddCard = Boolean(CardForm && query.data?.is_card_payment_available);

  function saveCard(token) {
    saving.mutate(token, { onSuccess: () => showToast(t('money.cards.saved')) });
  }

  const footer = (canAddCard || savedCard) && (
    <>
      {canAddCard && (
        <Button
          label={t(savedCard ? 'money.cards.replace' : 'money.cards.add')}
          icon="add-card"
          isLoading={saving.isPending}
          isDisabled={!isOnline}
          onPress={() => setIsFormOpen(true)}
        />
      )}
      {savedCard && <RemoveCardButton card={savedCard} />}
    </>
  );

  return (
    <Screen
      header={<Header title={t('money.cards.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <ErrorNotice error={saving.error} onRetry={() => saveCard(saving.variables)} />
      <QueryState query={query}>
        {(options) => (
          <>
            {savedCard ? (
              <SavedCardFace card={savedCard} />
            ) : (
              <EmptyState
                icon="credit-card"
                title={t('money.cards.emptyTitle')}
                message={t(canAddCard ? 'money.cards.emptyMessage' : 'money.cards.unavailable')}
              />
            )}
            <Card>
              <ListRow
                icon="account-balance-wallet"
                title={t('money.payer.credit')}
                onPress={() => navigation.navigate('Wallet')}
              >
                <Text variant="bodyStrong">{formatPrice(options.credit_cents)}</Text>
              </ListRow>
            </Card>
            <Text variant="caption" color="textSecondary" align="center">
              {t('money.cards.privacy')}
            </Text>
          </>
        )}
      </QueryState>
      <CardEntrySheet
        isOpen={isFormOpen}
        onSubmit={(card) => saveCard(card.token)}
        onClose={() => setIsFormOpen(false)}
      />
    </Screen>
  );
}
