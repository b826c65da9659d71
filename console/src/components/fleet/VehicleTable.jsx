import { Pencil, Van } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatLocal } from '../../utils/formatters';
import { Badge, Button, DataTable, EmptyState, IconButton } from '../common';
import { formatShiftGroup, groupShifts } from './serviceHours';

const STATUS_TONES = {
  inService: 'success',
  timeOff: 'warning',
  noDriver: 'warning',
  outOfService: 'neutral',
};

const formatPeriodTime = (instant) => formatLocal(instant, 'd MMM HH:mm');

function getStatus(vehicle, now) {
  if (!vehicle.is_active) return 'outOfService';
  if (!vehicle.driver_id) return 'noDriver';
  const isOff = vehicle.time_off.some(
    (period) => new Date(period.starts_at) <= now && now < new Date(period.ends_at),
  );
  return isOff ? 'timeOff' : 'inService';
}

function Availability({ vehicle }) {
  const { t } = useTranslation('fleet');
  const [timeOff] = vehicle.time_off;
  const lines = vehicle.service_hours
    ? groupShifts(vehicle.service_hours).map(formatShiftGroup)
    : [t('hours.always')];
  return (
    <>
      {lines.map((line) => (
        <p key={line}>{line}</p>
      ))}
      {timeOff && (
        <p className="text-xs text-warning">
          {t('timeOff.summary', {
            from: formatPeriodTime(timeOff.starts_at),
            to: formatPeriodTime(timeOff.ends_at),
          })}
        </p>
      )}
    </>
  );
}

export default function VehicleTable({ query, onAdd, onEdit }) {
  const { t } = useTranslation('fleet');
  const now = useServerTime();
  const columns = [
    {
      title: t('vehicle.title'),
      render: (vehicle) => (
        <>
          <p className="font-semibold">{vehicle.name}</p>
          <p className="text-xs text-secondary">{vehicle.description}</p>
        </>
      ),
    },
    {
      title: t('vehicle.plate'),
      render: (vehicle) => (
        <span className="rounded border border-l-4 border-deep border-l-primary px-1.5 py-0.5 text-xs font-semibold whitespace-nowrap">
          {vehicle.plate}
        </span>
      ),
    },
    { title: t('vehicle.driver'), render: (vehicle) => vehicle.driver_name ?? '—' },
    { title: t('vehicle.seatsColumn'), align: 'right', render: (vehicle) => vehicle.seats },
    { title: t('vehicle.skisColumn'), align: 'right', render: (vehicle) => vehicle.ski_capacity },
    {
      title: t('hours.title'),
      className: 'xl:pl-10',
      render: (vehicle) => <Availability vehicle={vehicle} />,
    },
    {
      title: t('common:fields.status'),
      render: (vehicle) => {
        const status = getStatus(vehicle, now);
        return <Badge tone={STATUS_TONES[status]}>{t(`status.${status}`)}</Badge>;
      },
    },
    {
      title: t('common:actions.title'),
      isTitleHidden: true,
      align: 'right',
      render: (vehicle) => (
        <IconButton
          icon={Pencil}
          label={t('vehicle.editTitle', { name: vehicle.name })}
          onClick={() => onEdit(vehicle)}
        />
      ),
    },
  ];
  return (
    <DataTable
      title={t('vehicles')}
      query={query}
      columns={columns}
      onRowClick={onEdit}
      empty={
        <EmptyState icon={Van} title={t('vehicle.emptyTitle')} message={t('vehicle.emptyMessage')}>
          <Button variant="outline" onClick={onAdd}>
            {t('vehicle.add')}
          </Button>
        </EmptyState>
      }
    />
  );
}
