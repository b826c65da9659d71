import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteStrip, Sheet, Touchable } from '../../../../components';
import { RouteFields } from '../../../../components/booking/RouteFields';
import { useDraft } from '../../../../hooks/bookingDraft';

export function EditableRoute() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickup, dropoff } = useDraft();
  const [isOpen, setIsOpen] = useState(false);

  function editEnd(end) {
    setIsOpen(false);
    navigation.push('PointPicker', { end, isEditing: true });
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('booking.options.changeRoute')}
        hitSlop={4}
        onPress={() => setIsOpen(true)}
      >
        <RouteStrip from={pickup.label} to={dropoff.label} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={t('booking.options.changeRoute')}
        onClose={() => setIsOpen(false)}
      >
        <RouteFields onEdit={editEnd} />
      </Sheet>
    </>
  );
}
