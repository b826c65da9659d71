import { ScrollText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import AuditDetails from '../components/audit/AuditDetails';
import { formatAction, formatSubject } from '../components/audit/auditText';
import {
  DataTable,
  DateRangeFilter,
  EmptyState,
  FilterBar,
  PageHeader,
  SearchFilter,
  SelectFilter,
} from '../components/common';
import { useFilters } from '../hooks/useFilters';
import { useAuditEntries, useOperators } from '../hooks/useStaff';
import { formatDateTime } from '../utils/formatters';

export default function AuditPage() {
  const { t } = useTranslation('audit');
  const filters = useFilters(['q', 'operator_id', 'from_date', 'to_date']);
  const entries = useAuditEntries(filters.params);
  const { data: operators = [] } = useOperators();

  const operatorOptions = operators.map(({ id, name }) => ({ value: id, label: name }));
  const columns = [
    {
      title: t('time'),
      className: 'whitespace-nowrap',
      render: (entry) => formatDateTime(entry.created_at),
    },
    { title: t('common:roles.operator'), render: (entry) => entry.operator_name },
    { title: t('change'), className: 'font-semibold', render: formatAction },
    { title: t('subject'), className: 'max-w-56', render: formatSubject },
    {
      title: t('detailsTitle'),
      className: 'max-w-80',
      render: (entry) => <AuditDetails details={entry.details} />,
    },
  ];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <FilterBar filters={filters}>
        <SearchFilter filters={filters} label={t('search')} />
        <SelectFilter
          filters={filters}
          name="operator_id"
          label={t('common:roles.operator')}
          options={operatorOptions}
        />
        <DateRangeFilter filters={filters} />
      </FilterBar>
      <DataTable
        label={t('title')}
        query={entries}
        filters={filters}
        columns={columns}
        empty={<EmptyState icon={ScrollText} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </>
  );
}
