import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  ErrorNotice,
  Header,
  Notice,
  Screen,
  TextField,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { useChildForm } from '../hooks/useChildForm';

const MAX_NAME_LENGTH = 80;
const MAX_PHONE_LENGTH = 40;

/** Edits `child`, or adds a child without it. */
export function ChildForm({ child }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useChildForm(child);
  return (
    <Screen
      header={<Header title={t(child ? 'family.form.editTitle' : 'family.addChild')} />}
      footer={
        <>
          <ErrorNotice error={form.requestError} onRetry={form.saveChild} />
          <Button
            label={t(child ? 'common.save' : 'family.form.add')}
            isLoading={form.isSaving}
            isDisabled={!isOnline}
            onPress={form.saveChild}
          />
        </>
      }
    >
      <Card gap="lg">
        <TextField
          {...form.getFieldProps('name')}
          label={t('family.form.name')}
          hint={t('family.form.nameHint')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_NAME_LENGTH}
        />
        <TextField
          {...form.getFieldProps('birthYear')}
          label={t('family.form.birthYear')}
          inputMode="numeric"
          maxLength={4}
        />
        <TextField
          {...form.getFieldProps('phone')}
          label={t('family.form.phone')}
          hint={t('family.form.phoneHint')}
          inputMode="tel"
          autoComplete="off"
          maxLength={MAX_PHONE_LENGTH}
          onSubmitEditing={form.saveChild}
        />
      </Card>
      {!child && <Notice icon="verified-user" message={t('family.form.defaults')} />}
      <ConfirmSheet
        isOpen={form.isConfirmingDiscard}
        title={t('family.form.discard.title')}
        message={t('family.form.discard.message')}
        confirmLabel={t('family.form.discard.confirm')}
        dismissLabel={t('family.form.discard.dismiss')}
        onConfirm={form.discardChanges}
        onClose={form.keepEditing}
      />
    </Screen>
  );
}
