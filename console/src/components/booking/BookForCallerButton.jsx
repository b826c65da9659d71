import { Phone } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../common';
import CallerBookingDialog from './CallerBookingDialog';

/** `customer`, if given, is the preselected caller. */
export default function BookForCallerButton({ customer = null }) {
  const { t } = useTranslation('booking');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Phone} disabled={useIsOffline()} onClick={() => setIsOpen(true)}>
        {customer ? t('bookForCustomer') : t('title')}
      </Button>
      {isOpen && (
        <CallerBookingDialog initialCustomer={customer} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
