import { Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteCalendarEntry } from '../../services/tariffsApi';
import { formatLocal } from '../../utils/formatters';
import { Badge, ConfirmDialog, DataTable, IconButton } from '../common';
import PeriodDialog from './PeriodDialog';

const PERIOD_TONES = { holiday: 'warning', school: 'neutral' };

const formatLongDate = (date) => formatLocal(date, 'EEE d MMM yyyy');

export default function PeriodTable({ query, empty }) {
  const { t } = useTranslation('calendar');
  const [editedEntry, setEditedEntry] = useState(null);
  const [deletedEntry, setDeletedEntry] = useState(null);
  const deletion = useAction(deleteCalendarEntry, { successMessage: t('delete.success') });
  const getDates = (entry) => ({
    from: formatLongDate(entry.from_date),
    to: formatLongDate(entry.to_date),
  });
  const columns = [
    {
      title: t('fields.period'),
      render: ({ period }) => <Badge tone={PERIOD_TONES[period]}>{t(`periods.${period}`)}</Badge>,
    },
    { title: t('fields.from'), render: (entry) => formatLongDate(entry.from_date) },
    { title: t('fields.to'), render: (entry) => formatLongDate(entry.to_date) },
    { title: t('nightService'), render: ({ period }) => t(`evenings.${period}`) },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      className: 'whitespace-nowrap',
      render: (entry) => (
        <div className="-my-1.5">
          <IconButton
            icon={Pencil}
            label={t('edit.action', getDates(entry))}
            onClick={() => setEditedEntry(entry)}
          />
          <IconButton
            icon={Trash2}
            label={t('delete.action', getDates(entry))}
            onClick={() => setDeletedEntry(entry)}
          />
        </div>
      ),
    },
  ];
  return (
    <>
      <DataTable
        title={t('periodsTitle')}
        query={query}
        getRows={(calendar) => calendar.entries}
        columns={columns}
        empty={empty}
      />
      {editedEntry && <PeriodDialog entry={editedEntry} onClose={() => setEditedEntry(null)} />}
      {deletedEntry && (
        <ConfirmDialog
          title={t('delete.title')}
          message={t('delete.message', getDates(deletedEntry))}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => deletion.mutateAsync(deletedEntry.id)}
          onClose={() => setDeletedEntry(null)}
        />
      )}
    </>
  );
}
