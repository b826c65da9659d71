import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { completeRide } from '../../services/ridesApi';
import { Button, ConfirmDialog } from '../common';

/** Records the drop-off of a ride whose driver cannot report it. */
export default function CompleteRideButton({ ride }) {
  const { t } = useTranslation('rides');
  const [isConfirming, setIsConfirming] = useState(false);
  const completion = useAction(() => completeRide(ride.id), {
    successMessage: t('complete.success', { reference: ride.reference }),
  });
  return (
    <>
      <Button variant="secondary" icon={CircleCheck} onClick={() => setIsConfirming(true)}>
        {t('complete.open')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('complete.title', { reference: ride.reference })}
          message={t('complete.description')}
          confirmLabel={t('complete.submit')}
          variant="primary"
          onConfirm={completion.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
