import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, ListRow, Notice, useToast } from '../../../../components';
import { useRemoveChild } from '../../../../hooks/family';
import { formatPrice } from '../../../../i18n/format';

export function RemoveChild({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, credit_cents: creditCents } = child;
  const removal = useRemoveChild(child.id, () => {
    setIsConfirming(false);
    showToast(t('family.removal.done', { name }));
    navigation.goBack();
  });

  function closeSheet() {
    setIsConfirming(false);
    removal.reset();
  }

  return (
    <Card>
      <ListRow
        icon="person-remove"
        color="danger"
        title={t('family.removal.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('family.removal.title', { name })}
        message={t('family.removal.message', { name })}
        confirmLabel={t('family.removal.confirm')}
        mutation={removal}
        onConfirm={removal.mutate}
        onClose={closeSheet}
      >
        {creditCents > 0 && (
          <Notice
            icon="account-balance-wallet"
            message={t('family.removal.credit', { amount: formatPrice(creditCents) })}
          />
        )}
      </ConfirmSheet>
    </Card>
  );
}
