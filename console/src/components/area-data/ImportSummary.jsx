import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/formatters';
import { Notice, Table } from '../common';

const CHANGE_TYPES = ['added', 'changed', 'removed', 'unchanged'];

function SkippedRows({ skipped }) {
  const { t } = useTranslation('areaData');
  return (
    <section className="flex flex-col gap-2">
      <h3 className="font-semibold">{t('changes.skipped')}</h3>
      <ul className="flex flex-col gap-2">
        {skipped.map(({ reason, message, row_count, examples }) => (
          <li key={reason} className="flex justify-between gap-4 rounded-lg bg-page px-4 py-2.5">
            <div className="min-w-0">
              <p>{message}</p>
              {examples.length > 0 && (
                <p className="text-xs wrap-anywhere text-secondary">
                  {examples.join(' · ')}
                  {row_count > examples.length && '…'}
                </p>
              )}
            </div>
            <p className="font-semibold tabular-nums">{formatNumber(row_count)}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}

export default function ImportSummary({ areaImport }) {
  const { t } = useTranslation('areaData');
  const { changes, skipped, unreachable_meeting_points: unreachableNames } = areaImport;
  const columns = [
    { title: t('history.kind'), render: ({ dataset }) => t(`datasets.${dataset}`) },
    ...CHANGE_TYPES.map((type) => ({
      title: t(`changes.${type}`),
      align: 'right',
      render: (row) => formatNumber(row[`${type}_count`]),
    })),
  ];
  return (
    <>
      <Notice tone="success">{t('result.completed')}</Notice>
      {unreachableNames.length > 0 && (
        <Notice tone="warning">
          {t('result.unreachable', { names: unreachableNames.join(', ') })}
        </Notice>
      )}
      <div className="rounded-lg border border-divider">
        <Table
          label={t('result.label')}
          columns={columns}
          rows={changes}
          getRowKey={(row) => row.dataset}
        />
      </div>
      {skipped.length > 0 && <SkippedRows skipped={skipped} />}
    </>
  );
}
