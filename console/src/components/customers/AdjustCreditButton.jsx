import { Wallet } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';
import CreditAdjustmentDialog from '../payments/CreditAdjustmentDialog';

export default function AdjustCreditButton({ customer, size }) {
  const { t } = useTranslation('customers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" size={size} icon={Wallet} onClick={() => setIsOpen(true)}>
        {t('adjustCredit')}
      </Button>
      {isOpen && <CreditAdjustmentDialog customer={customer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
