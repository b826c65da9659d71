import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Row } from '../../../../components';
import { SaveLocationButton } from './SaveLocationButton';

export function ConfirmRow({ picker }) {
  const { t } = useTranslation();
  const location = picker.selectedLocation;
  if (!location) return <Button label={t('common.continue')} isDisabled />;

  const isOtherEnd = picker.isOtherEnd(location);
  return (
    <>
      {isOtherEnd && <Notice tone="warning" message={t('booking.picker.sameLocation')} />}
      <Row gap="sm">
        <Column isFlexible>
          <Button
            label={t(`booking.picker.confirm.${picker.end}`)}
            isDisabled={isOtherEnd}
            onPress={() => picker.confirmLocation(location)}
          />
        </Column>
        <SaveLocationButton location={location} />
      </Row>
    </>
  );
}
