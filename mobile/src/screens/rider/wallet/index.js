import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Header, PagedList, Screen, Text } from '../../../components';
import { useNow } from '../../../hooks/clock';
import { useIsOnline } from '../../../hooks/connectivity';
import { useProfileQuery } from '../../../hooks/profile';
import { useCreditEntries } from '../../../hooks/wallet';
import { BalanceCard } from './components/BalanceCard';
import { CreditEntryRow } from './components/CreditEntryRow';

export function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  const { data: profile, refetch: refetchProfile } = useProfileQuery();
  const entries = useCreditEntries();
  const isChild = profile.role === 'child';
  const refetch = () => Promise.all([entries.refetch(), refetchProfile()]);

  const footer = !isChild && (
    <Button
      label={t('money.topUp.title')}
      icon="add-card"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('TopUp')}
    />
  );

  return (
    <Screen
      header={<Header title={t('money.wallet.title')} />}
      footer={footer}
      isScrollable={false}
    >
      <PagedList
        query={{ ...entries, refetch }}
        header={
          <Column gap="lg">
            <BalanceCard
              label={t('money.wallet.balance')}
              creditCents={profile.credit_cents}
              hint={t(isChild ? 'money.wallet.childHint' : 'money.wallet.hint')}
            />
            <Text variant="h4" role="heading">
              {t('money.wallet.history')}
            </Text>
          </Column>
        }
        renderItem={(entry) => <CreditEntryRow entry={entry} now={now} />}
        empty={
          <EmptyState
            icon="receipt-long"
            title={t('money.wallet.emptyTitle')}
            message={t('money.wallet.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
