import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveBadge, Button, DataTable, PageHeader, PhoneLink } from '../components/common';
import OperatorAction from '../components/staff/OperatorAction';
import OperatorDialog from '../components/staff/OperatorDialog';
import { useProfile } from '../hooks/useSession';
import { useOperators } from '../hooks/useStaff';
import { formatDate } from '../utils/formatters';

export default function StaffPage() {
  const { t } = useTranslation('staff');
  const operators = useOperators();
  const { data: profile } = useProfile();
  const [isCreating, setIsCreating] = useState(false);

  const columns = [
    { title: t('common:fields.name'), className: 'font-semibold', render: ({ name }) => name },
    { title: t('common:fields.email'), className: 'max-w-64', render: ({ email }) => email },
    { title: t('common:fields.phone'), render: ({ phone }) => <PhoneLink phone={phone} /> },
    {
      title: t('added'),
      className: 'whitespace-nowrap',
      render: ({ created_at }) => formatDate(created_at),
    },
    {
      title: t('common:fields.status'),
      render: ({ is_active }) => <ActiveBadge isActive={is_active} />,
    },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (operator) =>
        operator.id === profile?.id ? (
          <span className="leading-8 text-secondary">{t('you')}</span>
        ) : (
          <OperatorAction operator={operator} />
        ),
    },
  ];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button icon={UserPlus} onClick={() => setIsCreating(true)}>
          {t('add')}
        </Button>
      </PageHeader>
      <DataTable label={t('title')} query={operators} columns={columns} />
      {isCreating && <OperatorDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
