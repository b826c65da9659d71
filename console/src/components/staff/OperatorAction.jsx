import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setOperatorActive } from '../../services/staffApi';
import { Button, ConfirmDialog } from '../common';

export default function OperatorAction({ operator }) {
  const { t } = useTranslation('staff');
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = operator;
  const update = useAction((isActive) => setOperatorActive(operator.id, isActive), {
    successMessage: (_, isActive) =>
      isActive ? t('canSignIn', { name }) : t('deactivated', { name }),
  });
  return (
    <>
      {operator.is_active ? (
        <Button variant="dangerOutline" size="small" onClick={() => setIsConfirming(true)}>
          {t('deactivate')}
        </Button>
      ) : (
        <Button
          variant="secondary"
          size="small"
          isLoading={update.isPending}
          onClick={() => update.run(true)}
        >
          {t('reactivate')}
        </Button>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('deactivateTitle', { name })}
          message={t('deactivateMessage')}
          confirmLabel={t('deactivate')}
          onConfirm={() => update.mutateAsync(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
