import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorNotice, ListRow } from '../../../../components';
import { useShareDocument } from '../../../../hooks/documents';

export function ReceiptRow({ membership }) {
  const { t } = useTranslation();
  const sharing = useShareDocument();

  function shareReceipt() {
    sharing.mutate({
      path: `/payments/${membership.payment_id}/receipt`,
      fileName: `reinette-${membership.starts}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  return (
    <>
      <ListRow
        icon="receipt-long"
        title={t('rideStatus.actions.receipt')}
        disabled={sharing.isPending}
        onPress={shareReceipt}
      >
        {sharing.isPending && <ActivityIndicator aria-hidden />}
      </ListRow>
      <ErrorNotice error={sharing.error} onRetry={shareReceipt} />
    </>
  );
}
