import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  IconButton,
  Sheet,
  TextField,
  useToast,
} from '../../../../components';
import { useSaveLocation, useUserLocations } from '../../../../hooks/userLocations';
import { toLocationRequest } from '../../../../services/bookingRequests';
import { isSamePoint } from '../../../../utils/geometry';

const MAX_NAME_LENGTH = 40;

export function SaveLocationButton({ location }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const saving = useSaveLocation();
  const savedLocations = useUserLocations().data?.saved ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [typedName, setTypedName] = useState('');
  const name = typedName.trim();
  const isSaved = savedLocations.some((savedLocation) => isSamePoint(savedLocation, location));

  function saveLocation() {
    saving.mutate(
      { ...toLocationRequest(location), name },
      {
        onSuccess() {
          setIsOpen(false);
          setTypedName('');
          showToast(t('booking.saved.confirmation', { name }));
        },
      },
    );
  }

  return (
    <>
      <IconButton
        icon={isSaved ? 'star' : 'star-border'}
        variant="tinted"
        label={t('booking.saved.save')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('booking.saved.save')} onClose={() => setIsOpen(false)}>
        <TextField
          autoFocus
          label={t('booking.saved.name')}
          placeholder={t('booking.saved.namePlaceholder')}
          hint={location.label}
          maxLength={MAX_NAME_LENGTH}
          value={typedName}
          onChangeText={setTypedName}
        />
        <ErrorNotice error={saving.error} onRetry={saveLocation} />
        <Button
          label={t('common.save')}
          isDisabled={name === ''}
          isLoading={saving.isPending}
          onPress={saveLocation}
        />
      </Sheet>
    </>
  );
}
