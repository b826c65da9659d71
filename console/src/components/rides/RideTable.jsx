import { ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router-dom';
import { formatDate, formatPhone, formatPrice, formatTime } from '../../utils/formatters';
import { DataTable, EmptyState, RideStateBadge } from '../common';

function TwoLines({ primary, secondary }) {
  return (
    <>
      <p className="font-medium">{primary}</p>
      <p className="text-xs text-secondary">{secondary}</p>
    </>
  );
}

/** Takes the props of `DataTable`, except `columns` and `empty`. */
export default function RideTable(props) {
  const { t } = useTranslation('rides');
  const navigate = useNavigate();

  function describeBooking(ride) {
    const service = t(`common:services.${ride.service}`);
    const parts = [
      ride.shared && ride.service === 'private' ? null : service,
      ride.shared && t('shared'),
    ];
    parts.push(t('common:passengerCount', { count: ride.passengers }), ride.vehicle_name);
    return parts.filter(Boolean).join(' · ');
  }

  const columns = [
    {
      title: t('fields.reference'),
      render: (ride) => (
        <Link to={`/rides/${ride.id}`} className="link whitespace-nowrap">
          {ride.reference}
        </Link>
      ),
    },
    {
      title: t('fields.time'),
      className: 'whitespace-nowrap',
      render: (ride) => (
        <TwoLines
          primary={formatTime(ride.scheduled_at)}
          secondary={formatDate(ride.scheduled_at)}
        />
      ),
    },
    {
      title: t('fields.customer'),
      className: 'max-w-48',
      render: (ride) => (
        <TwoLines
          primary={ride.rider_name || t('customers:deleted')}
          secondary={formatPhone(ride.rider_phone)}
        />
      ),
    },
    {
      title: t('fields.route'),
      render: (ride) => (
        <TwoLines
          primary={`${ride.pickup_label} → ${ride.dropoff_label}`}
          secondary={describeBooking(ride)}
        />
      ),
    },
    { title: t('common:fields.status'), render: (ride) => <RideStateBadge state={ride.state} /> },
    { title: t('fields.amount'), align: 'right', render: (ride) => formatPrice(ride.amount_cents) },
  ];
  return (
    <DataTable
      label={t('title')}
      columns={columns}
      empty={<EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />}
      onRowClick={(ride) => navigate(`/rides/${ride.id}`)}
      {...props}
    />
  );
}
