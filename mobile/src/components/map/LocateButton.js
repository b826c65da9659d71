import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/adapters';
import { useCurrentPoint } from '../../hooks/location';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Asks for the user's position and calls `onLocate(point)`, or explains why there is none. */
export function LocateButton({ onLocate, style }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { locating } = useCurrentPoint();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function locateUser() {
    locating.mutate(undefined, {
      onSettled: (point) => (point ? onLocate(point) : setIsHelpOpen(true)),
    });
  }

  return (
    <>
      <IconButton
        icon={locating.isPending ? 'location-searching' : 'my-location'}
        variant="floating"
        label={t('booking.map.locate')}
        style={style}
        onPress={locateUser}
      />
      <Sheet
        isOpen={isHelpOpen}
        title={t('booking.map.noLocationTitle')}
        onClose={() => setIsHelpOpen(false)}
      >
        <Text color="textSecondary">{t('booking.map.noLocationMessage')}</Text>
        <Button label={t('common.openSettings')} onPress={() => links.openSettings()} />
      </Sheet>
    </>
  );
}
