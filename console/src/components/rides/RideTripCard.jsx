import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { formatDistance, formatDuration, formatTime } from '../../utils/formatters';
import { Card, DescriptionList } from '../common';

function Stop({ location, plannedAt, markerClassName }) {
  return (
    <li className="flex items-center gap-3">
      <span className={`size-3.5 shrink-0 ${markerClassName}`} />
      <div className="min-w-0 grow">
        <p className="font-semibold wrap-anywhere">{location.label}</p>
        {!location.label.includes(location.commune) && (
          <p className="text-xs text-secondary">{location.commune}</p>
        )}
      </div>
      <span className="text-base font-semibold">{formatTime(plannedAt)}</span>
    </li>
  );
}

export default function RideTripCard({ ride }) {
  const { t } = useTranslation('rides');
  const partnerLinks = ride.partner_rides.map((partner) => (
    <Link key={partner.id} to={`/rides/${partner.id}`} className="link block">
      {partner.reference} · {partner.rider_name}
    </Link>
  ));
  const items = [
    [t('fields.service'), t(`common:services.${ride.service}`)],
    [t('fields.sharing'), ride.sharing_status !== 'private' && t(`sharing.${ride.sharing_status}`)],
    [t('fields.partners'), partnerLinks.length > 0 && partnerLinks],
    [
      t('fields.distance'),
      `${formatDistance(ride.distance_m)} · ${formatDuration(ride.duration_s)}`,
    ],
    ...['passengers', 'ski_count', 'bag_count', 'child_seat_count'].map((name) => [
      t(`fields.${name}`),
      ride[name] || null,
    ]),
    [t('fields.transportNumber'), ride.transport_number],
    [t('fields.pickupCode'), ride.pickup_code],
    [t('fields.note'), ride.note],
  ];
  return (
    <Card title={t('fields.route')}>
      <ol className="mb-4 space-y-3 rounded-xl bg-primary-tint p-4">
        <Stop
          location={ride.pickup}
          plannedAt={ride.planned_pickup_at}
          markerClassName="rounded-full border-[3px] border-primary bg-white"
        />
        <Stop
          location={ride.dropoff}
          plannedAt={ride.planned_dropoff_at}
          markerClassName="rounded-xs bg-deep"
        />
      </ol>
      <DescriptionList items={items} />
    </Card>
  );
}
