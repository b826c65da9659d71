import { UserPlus, Users } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router-dom';
import {
  Badge,
  Button,
  DataTable,
  EmptyState,
  FilterBar,
  PageHeader,
  SearchFilter,
  SelectFilter,
} from '../components/common';
import CustomerDialog from '../components/customers/CustomerDialog';
import CustomerLink from '../components/customers/CustomerLink';
import { useCustomers } from '../hooks/useCustomers';
import { useFilters } from '../hooks/useFilters';
import { formatDate, formatPhone, formatPrice } from '../utils/formatters';

const ROLE_TONES = { rider: 'neutral', parent: 'primary', child: 'warning' };

export default function CustomersPage() {
  const { t } = useTranslation('customers');
  const navigate = useNavigate();
  const filters = useFilters(['q', 'role']);
  const customers = useCustomers(filters.params);
  const [isCreating, setIsCreating] = useState(false);
  const openCustomer = (customer) => navigate(`/customers/${customer.id}`);

  const roleOptions = Object.keys(ROLE_TONES).map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
  }));
  const columns = [
    {
      title: t('common:fields.name'),
      render: (customer) => (
        <>
          <CustomerLink customer={customer} />
          {customer.parent_name && (
            <p className="text-xs text-secondary">{t('childOf', { name: customer.parent_name })}</p>
          )}
        </>
      ),
    },
    {
      title: t('type'),
      render: ({ role }) => <Badge tone={ROLE_TONES[role]}>{t(`common:roles.${role}`)}</Badge>,
    },
    { title: t('common:fields.phone'), render: ({ phone }) => formatPhone(phone) },
    { title: t('common:fields.email'), className: 'max-w-64', render: ({ email }) => email },
    {
      title: t('since'),
      className: 'whitespace-nowrap',
      render: ({ created_at }) => formatDate(created_at),
    },
    { title: t('credit'), align: 'right', render: ({ credit_cents }) => formatPrice(credit_cents) },
  ];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button icon={UserPlus} onClick={() => setIsCreating(true)}>
          {t('add')}
        </Button>
      </PageHeader>
      <FilterBar filters={filters}>
        <SearchFilter filters={filters} label={t('search')} />
        <SelectFilter filters={filters} name="role" label={t('type')} options={roleOptions} />
      </FilterBar>
      <DataTable
        label={t('title')}
        query={customers}
        filters={filters}
        columns={columns}
        onRowClick={openCustomer}
        empty={<EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {isCreating && <CustomerDialog onSaved={openCustomer} onClose={() => setIsCreating(false)} />}
    </>
  );
}
