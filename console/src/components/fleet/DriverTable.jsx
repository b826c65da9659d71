import { Pencil, Plus, UserRound } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveBadge, Button, DataTable, EmptyState, IconButton, PhoneLink } from '../common';
import { AddDriverDialog, EditDriverDialog } from './DriverDialog';

export default function DriverTable({ query }) {
  const { t } = useTranslation('fleet');
  const [isAdding, setIsAdding] = useState(false);
  const [editedDriver, setEditedDriver] = useState(null);
  const columns = [
    {
      title: t('common:fields.name'),
      render: (driver) => <span className="font-semibold">{driver.name}</span>,
    },
    { title: t('common:fields.phone'), render: (driver) => <PhoneLink phone={driver.phone} /> },
    { title: t('common:fields.email'), render: (driver) => driver.email },
    { title: t('vehicle.title'), render: (driver) => driver.vehicle_name ?? '—' },
    {
      title: t('common:fields.status'),
      render: (driver) => <ActiveBadge isActive={driver.is_active} />,
    },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (driver) => (
        <IconButton
          icon={Pencil}
          label={t('driver.editTitle', { name: driver.name })}
          onClick={() => setEditedDriver(driver)}
        />
      ),
    },
  ];
  return (
    <>
      <DataTable
        title={t('drivers')}
        actions={
          <Button variant="outline" size="small" icon={Plus} onClick={() => setIsAdding(true)}>
            {t('driver.add')}
          </Button>
        }
        query={query}
        columns={columns}
        onRowClick={setEditedDriver}
        empty={
          <EmptyState
            icon={UserRound}
            title={t('driver.emptyTitle')}
            message={t('driver.emptyMessage')}
          />
        }
      />
      {isAdding && <AddDriverDialog onClose={() => setIsAdding(false)} />}
      {editedDriver && (
        <EditDriverDialog driver={editedDriver} onClose={() => setEditedDriver(null)} />
      )}
    </>
  );
}
