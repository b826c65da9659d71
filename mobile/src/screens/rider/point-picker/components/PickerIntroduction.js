import { useTranslation } from 'react-i18next';
import { BookingChildNotice } from '../../../../components/booking/BookingChildNotice';
import { SheetTitle } from './SheetTitle';
import { Suggestions } from './Suggestions';

export function PickerIntroduction({ picker }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle title={t(`booking.picker.${picker.end}Title`)} hint={t('booking.picker.hint')} />
      <BookingChildNotice />
      <Suggestions picker={picker} />
    </>
  );
}
