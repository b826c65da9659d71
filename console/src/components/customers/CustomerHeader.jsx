import { MessageSquareText, Pencil } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/formatters';
import BookForCallerButton from '../booking/BookForCallerButton';
import { Badge, Button, PageHeader } from '../common';
import AdjustCreditButton from './AdjustCreditButton';
import CustomerDialog from './CustomerDialog';

export default function CustomerHeader({ customer, back }) {
  const { t } = useTranslation('customers');
  const [isEditing, setIsEditing] = useState(false);
  if (customer.deleted_at) {
    return (
      <PageHeader
        back={back}
        title={t('deleted')}
        subtitle={t('deletedOn', { date: formatDate(customer.deleted_at) })}
      />
    );
  }
  return (
    <PageHeader
      back={back}
      title={customer.name || t('unnamed')}
      badge={<Badge tone="primary">{t(`common:roles.${customer.role}`)}</Badge>}
      subtitle={t('customerSince', { date: formatDate(customer.created_at) })}
    >
      {customer.role !== 'child' && (
        <Button variant="secondary" icon={Pencil} onClick={() => setIsEditing(true)}>
          {t('common:actions.edit')}
        </Button>
      )}
      <Button variant="secondary" icon={MessageSquareText} to={`/support/${customer.id}`}>
        {t('messages')}
      </Button>
      <AdjustCreditButton customer={customer} />
      <BookForCallerButton customer={customer} />
      {isEditing && <CustomerDialog customer={customer} onClose={() => setIsEditing(false)} />}
    </PageHeader>
  );
}
