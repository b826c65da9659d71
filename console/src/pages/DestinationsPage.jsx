import { Pencil, Plane, Plus, TrainFront } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActiveBadge,
  Button,
  DataTable,
  EmptyState,
  IconBadge,
  IconButton,
  Notice,
  PageHeader,
} from '../components/common';
import DestinationDialog from '../components/destinations/DestinationDialog';
import { useDestinations } from '../hooks/useArea';
import { formatDistance, formatDuration } from '../utils/formatters';

const KIND_ICONS = { airport: Plane, station: TrainFront };

export default function DestinationsPage() {
  const { t } = useTranslation('destinations');
  const query = useDestinations();
  const [editedDestination, setEditedDestination] = useState(null);

  const columns = [
    {
      title: t('common:fields.name'),
      render: ({ kind, name }) => (
        <div className="flex items-center gap-3">
          <IconBadge icon={KIND_ICONS[kind]} />
          <div>
            <p className="font-medium">{name}</p>
            <p className="text-xs text-secondary">{t(`common:services.${kind}`)}</p>
          </div>
        </div>
      ),
    },
    { title: t('fields.exit'), render: (destination) => destination.exit_point_name },
    {
      title: t('exitLeg'),
      render: ({ is_on_known_roads, exit_distance_m, exit_duration_s }) =>
        is_on_known_roads
          ? t('onKnownRoads')
          : `${formatDistance(exit_distance_m)} · ${formatDuration(exit_duration_s)}`,
    },
    { title: t('common:fields.status'), render: ({ active }) => <ActiveBadge isActive={active} /> },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (destination) => (
        <IconButton
          icon={Pencil}
          label={t('edit', { name: destination.name })}
          onClick={() => setEditedDestination(destination)}
        />
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button icon={Plus} onClick={() => setEditedDestination({})}>
          {t('add')}
        </Button>
      </PageHeader>
      <Notice>{t('explanation')}</Notice>
      <DataTable
        label={t('title')}
        query={query}
        columns={columns}
        onRowClick={setEditedDestination}
        empty={<EmptyState icon={Plane} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {editedDestination && (
        <DestinationDialog
          destination={editedDestination}
          onClose={() => setEditedDestination(null)}
        />
      )}
    </>
  );
}
