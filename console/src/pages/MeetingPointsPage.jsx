import { MapPin, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActiveBadge,
  Button,
  DataTable,
  EmptyState,
  FilterBar,
  IconButton,
  PageHeader,
  SearchFilter,
  SelectFilter,
} from '../components/common';
import MeetingPointDialog from '../components/meeting-points/MeetingPointDialog';
import MeetingPointMap from '../components/meeting-points/MeetingPointMap';
import { filterMeetingPoints } from '../components/meeting-points/filterMeetingPoints';
import { useMeetingPoints } from '../hooks/useArea';
import { useFilters } from '../hooks/useFilters';

const STATUSES = ['active', 'inactive'];

export default function MeetingPointsPage() {
  const { t } = useTranslation('meetingPoints');
  const query = useMeetingPoints();
  const filters = useFilters(['q', 'commune', 'status']);
  const [editedPoint, setEditedPoint] = useState(null);

  const allPoints = query.data ?? [];
  const visiblePoints = filterMeetingPoints(allPoints, filters.values);
  const communes = [...new Set(allPoints.map((point) => point.commune))].sort();

  const columns = [
    {
      title: t('common:fields.name'),
      render: (point) => (
        <>
          <p className="font-medium">{point.name}</p>
          <p className="text-xs text-secondary">{point.commune}</p>
        </>
      ),
    },
    {
      title: t('common:fields.status'),
      render: (point) => <ActiveBadge isActive={point.active} />,
    },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (point) => (
        <IconButton
          icon={Pencil}
          label={t('edit', { name: point.name })}
          onClick={() => setEditedPoint(point)}
        />
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button icon={Plus} onClick={() => setEditedPoint({})}>
          {t('add')}
        </Button>
      </PageHeader>
      <FilterBar filters={filters}>
        <SearchFilter filters={filters} label={t('search')} />
        <SelectFilter
          filters={filters}
          name="commune"
          label={t('fields.commune')}
          options={communes.map((name) => ({ value: name, label: name }))}
        />
        <SelectFilter
          filters={filters}
          name="status"
          label={t('common:fields.status')}
          options={STATUSES.map((value) => ({ value, label: t(`common:${value}`) }))}
        />
      </FilterBar>
      <div className="grid gap-4 md:h-[max(28rem,100dvh-16rem)] lg:h-[max(28rem,100dvh-12.5rem)] md:grid-cols-[22rem_1fr] md:grid-rows-1 xl:grid-cols-[26rem_1fr]">
        <div className="rounded-xl bg-card shadow-card max-md:order-last md:overflow-y-auto [&>section]:shadow-none">
          <DataTable
            label={t('title')}
            title={query.data && t('count', { count: visiblePoints.length })}
            query={query}
            getRows={() => visiblePoints}
            filters={filters}
            columns={columns}
            onRowClick={setEditedPoint}
            empty={<EmptyState icon={MapPin} title={t('emptyTitle')} message={t('subtitle')} />}
          />
        </div>
        <MeetingPointMap
          className="max-md:h-96"
          meetingPoints={visiblePoints}
          onAdd={setEditedPoint}
          onEdit={setEditedPoint}
        />
      </div>
      {editedPoint && (
        <MeetingPointDialog meetingPoint={editedPoint} onClose={() => setEditedPoint(null)} />
      )}
    </>
  );
}
