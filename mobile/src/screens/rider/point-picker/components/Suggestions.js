import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../../components';
import { useArea } from '../../../../hooks/area';
import { useDeleteSavedLocation, useUserLocations } from '../../../../hooks/userLocations';
import { LocationRow, SearchResultRow } from './LocationRow';
import { LocationSection } from './LocationSection';

/** Saved and recent locations, airports and stations. Each is confirmed by one press. */
export function Suggestions({ picker }) {
  const { t } = useTranslation();
  const { data: userLocations } = useUserLocations();
  const { data: area } = useArea();
  const listSelectable = (locations = []) =>
    locations.filter((location) => !picker.isOtherEnd(location));
  return (
    <>
      <LocationSection title={t('booking.picker.saved')}>
        {listSelectable(userLocations?.saved).map((location) => (
          <SavedLocationRow
            key={location.id}
            location={location}
            onPress={() => picker.confirmLocation(location)}
          />
        ))}
      </LocationSection>
      <LocationSection title={t('booking.picker.recent')}>
        {listSelectable(userLocations?.recent).map((location, index) => (
          <LocationRow
            key={index}
            kind="recent"
            title={location.label}
            subtitle={location.commune}
            onPress={() => picker.confirmLocation(location)}
          />
        ))}
      </LocationSection>
      <LocationSection title={t('booking.picker.destinations')}>
        {listSelectable(area?.destinations).map((destination) => (
          <SearchResultRow
            key={destination.id}
            result={destination}
            onPress={() => picker.selectSearchResult(destination)}
          />
        ))}
      </LocationSection>
    </>
  );
}

function SavedLocationRow({ location, onPress }) {
  const { t } = useTranslation();
  const deletion = useDeleteSavedLocation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, label } = location;
  return (
    <LocationRow kind="saved" title={name} subtitle={label} onPress={onPress}>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={t('booking.saved.remove', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('booking.saved.removeTitle', { name })}
        message={t('booking.saved.removeMessage')}
        confirmLabel={t('booking.saved.removeConfirm')}
        mutation={deletion}
        onConfirm={() => deletion.mutate(id)}
        onClose={() => setIsConfirming(false)}
      />
    </LocationRow>
  );
}
