import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/connectivity';
import { describeRideReceipt, useShareDocument } from '../../hooks/documents';
import { getErrorMessage } from '../../services/apiError';
import { Button } from '../Button';
import { useToast } from '../Toast';

export function ReceiptButton({ ride, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const shareDocument = useShareDocument();
  const showError = (error) => showToast(getErrorMessage(error));
  return (
    <Button
      label={t('rideStatus.actions.receipt')}
      icon="receipt-long"
      variant="outline"
      size="small"
      isLoading={shareDocument.isPending}
      isDisabled={!isOnline}
      onPress={() => shareDocument.mutate(describeRideReceipt(ride), { onError: showError })}
      {...buttonProps}
    />
  );
}
