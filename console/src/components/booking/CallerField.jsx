import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchCustomers } from '../../services/customersApi';
import { formatPhone } from '../../utils/formatters';
import { Button } from '../common';
import CustomerDialog from '../customers/CustomerDialog';
import { SearchField } from '../forms';

const RESULT_COUNT = 8;

async function searchCustomers(q) {
  return (await fetchCustomers({ q, limit: RESULT_COUNT })).items;
}

export default function CallerField() {
  const { t } = useTranslation('booking');
  const { setValue } = useFormContext();
  const [isCreating, setIsCreating] = useState(false);

  function describeCustomer({ name, parent_name, phone, email }) {
    const details = [
      parent_name && t('customers:childOf', { name: parent_name }),
      phone && formatPhone(phone),
      email,
    ];
    return { title: name || email, subtitle: details.filter(Boolean).join(' · ') };
  }

  return (
    <div className="flex items-start gap-2">
      <SearchField
        name="customer"
        label={t('customer')}
        placeholder={t('customerPlaceholder')}
        className="grow"
        queryKey={['customers', 'search']}
        search={searchCustomers}
        describe={describeCustomer}
        autoFocus
      />
      <Button
        variant="secondary"
        icon={UserPlus}
        className="mt-6"
        onClick={() => setIsCreating(true)}
      >
        {t('newCustomer')}
      </Button>
      {isCreating && (
        <CustomerDialog
          onSaved={(customer) =>
            setValue('customer', customer, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </div>
  );
}
