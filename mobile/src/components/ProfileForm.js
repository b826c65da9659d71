import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/connectivity';
import { useProfile, useUpdateProfile } from '../hooks/profile';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { TextField } from './TextField';

const MAX_NAME_LENGTH = 80;

/** Edits the signed-in user's name and phone number. The server validates both. */
export function ProfileForm({ submitLabel, onSaved }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const update = useUpdateProfile();
  const [name, setName] = useState(profile.name);
  const [phone, setPhone] = useState(profile.phone ?? '');
  const nameError = update.error?.details?.fields?.name && t('auth.profile.nameMissing');
  const phoneError = update.error?.code === 'invalid_phone' ? update.error.userMessage : undefined;
  const saveProfile = () => update.mutate({ name, phone }, { onSuccess: onSaved });
  return (
    <>
      <TextField
        label={t('auth.profile.name')}
        error={nameError}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <TextField
        label={t('auth.profile.phone')}
        hint={t('auth.profile.phoneHint')}
        error={phoneError}
        inputMode="tel"
        autoComplete="tel"
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={saveProfile}
      />
      {!nameError && !phoneError && <ErrorNotice error={update.error} onRetry={saveProfile} />}
      <Button
        label={submitLabel}
        isLoading={update.isPending}
        isDisabled={!isOnline}
        onPress={saveProfile}
      />
    </>
  );
}
