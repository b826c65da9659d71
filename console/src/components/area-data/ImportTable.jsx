import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useImportList } from '../../hooks/useAreaImports';
import { formatDateTime, formatNumber } from '../../utils/formatters';
import { Badge, DataTable, EmptyState } from '../common';

const STATE_TONES = { running: 'primary', completed: 'success', failed: 'danger' };

function formatTotal({ state }, rows, field) {
  if (state !== 'completed') return '–';
  return formatNumber(rows.reduce((total, row) => total + row[field], 0));
}

export default function ImportTable({ onOpen }) {
  const { t } = useTranslation('areaData');
  const query = useImportList();
  const columns = [
    {
      title: t('history.file'),
      render: (row) => (
        <>
          <button
            type="button"
            className="link text-left wrap-anywhere"
            onClick={() => onOpen(row)}
          >
            {row.file_name}
          </button>
          <p className="text-xs text-secondary">{t(`kinds.${row.kind}.title`)}</p>
        </>
      ),
    },
    { title: t('history.date'), render: (row) => formatDateTime(row.created_at) },
    {
      title: t('common:fields.status'),
      render: ({ state, progress_pct }) => (
        <Badge tone={STATE_TONES[state]}>{t(`states.${state}`, { percent: progress_pct })}</Badge>
      ),
    },
    ...['added', 'changed', 'removed'].map((type) => ({
      title: t(`changes.${type}`),
      align: 'right',
      render: (row) => formatTotal(row, row.changes, `${type}_count`),
    })),
    {
      title: t('changes.skipped'),
      align: 'right',
      render: (row) => formatTotal(row, row.skipped, 'row_count'),
    },
  ];
  return (
    <DataTable
      title={t('history.title')}
      query={query}
      columns={columns}
      onRowClick={onOpen}
      empty={
        <EmptyState
          icon={History}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
    />
  );
}
