import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/bookingDraft';
import { Notice } from '../Notice';

/** Names the child that a parent is booking for. Renders nothing for the user's own booking. */
export function BookingChildNotice() {
  const { t } = useTranslation();
  const { child } = useDraft();
  if (!child) return null;
  return <Notice icon="face" title={t('booking.options.forChild', { name: child.firstName })} />;
}
