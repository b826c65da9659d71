import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, useToast } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { useRestorePurchase } from '../../../../hooks/membership';

export function RestoreButton({ childId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const restoration = useRestorePurchase(childId);

  function restorePurchase() {
    restoration.mutate(undefined, {
      onSuccess: (isRestored) =>
        showToast(t(`money.membership.${isRestored ? 'restored' : 'nothingToRestore'}`)),
    });
  }

  return (
    <>
      <ErrorNotice error={restoration.error} onRetry={restorePurchase} />
      <Button
        label={t('money.membership.restore')}
        variant="text"
        size="small"
        isLoading={restoration.isPending}
        isDisabled={!isOnline}
        onPress={restorePurchase}
      />
    </>
  );
}
