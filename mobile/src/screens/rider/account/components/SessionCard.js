import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, ListRow, useToast } from '../../../../components';
import { useDeleteAccount, useSignOut } from '../../../../hooks/session';
import { isAdultCustomer } from '../../../../utils/roles';

export function SessionCard({ role }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const signOut = useSignOut();
  const deletion = useDeleteAccount({ onDeleted: () => showToast(t('account.delete.done')) });
  const [openSheetName, setOpenSheetName] = useState(null);

  function closeSheet() {
    setOpenSheetName(null);
    signOut.reset();
    deletion.reset();
  }

  return (
    <Card gap="xs">
      <ListRow
        icon="logout"
        title={t('auth.signOut')}
        onPress={() => setOpenSheetName('signOut')}
      />
      {isAdultCustomer(role) && (
        <ListRow
          icon="delete-outline"
          color="danger"
          title={t('account.delete.action')}
          onPress={() => setOpenSheetName('delete')}
        />
      )}
      <ConfirmSheet
        isOpen={openSheetName === 'signOut'}
        title={t('account.signOut.title')}
        message={
          role === 'child' ? t('account.signOut.childMessage') : t('account.signOut.message')
        }
        confirmLabel={t('auth.signOut')}
        mutation={signOut}
        onConfirm={signOut.mutate}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheetName === 'delete'}
        title={t('account.delete.title')}
        message={t('account.delete.message')}
        confirmLabel={t('account.delete.confirm')}
        dismissLabel={t('account.delete.dismiss')}
        mutation={deletion}
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      />
    </Card>
  );
}
