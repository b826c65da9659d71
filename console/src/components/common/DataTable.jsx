import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import Pagination from './Pagination';
import QueryState from './QueryState';
import Table from './Table';

function NoMatchState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('filters.noMatchTitle')}
      message={t('filters.noMatchMessage')}
    >
      <Button variant="outline" onClick={onClear}>
        {t('actions.clearFilters')}
      </Button>
    </EmptyState>
  );
}

/**
 * A card with the `Table` of `query` in all its states. The query's data is a list or a page,
 * unless `getRows` is given. `filters` comes from `useFilters`.
 */
export default function DataTable({
  query,
  getRows = (data) => data.items ?? data,
  filters,
  empty,
  title,
  actions,
  label = title,
  ...tableProps
}) {
  function renderData(data) {
    const rows = getRows(data);
    if (rows.length > 0) return <Table label={label} rows={rows} {...tableProps} />;
    return filters?.isActive ? <NoMatchState onClear={filters.clear} /> : empty;
  }

  return (
    <Card title={title} actions={actions} isFlush>
      <div aria-busy={query.isPlaceholderData} className="aria-busy:cursor-progress">
        <QueryState query={query}>{renderData}</QueryState>
      </div>
      {query.pagination && <Pagination {...query.pagination} />}
    </Card>
  );
}
