import { ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { useCustomerRides } from '../../hooks/useSupport';
import { formatLocal, formatPrice } from '../../utils/formatters';
import { Card, EmptyState, QueryState, RideStateBadge } from '../common';

function RideLink({ ride }) {
  return (
    <Link
      to={`/rides/${ride.id}`}
      className="block space-y-1 rounded-lg border border-divider p-3 hover:bg-page"
    >
      <div className="flex flex-wrap items-center justify-between gap-1">
        <span className="font-semibold">{formatLocal(ride.scheduled_at, 'd MMM, HH:mm')}</span>
        <RideStateBadge state={ride.state} />
      </div>
      <p className="wrap-anywhere">
        {ride.pickup_label} → {ride.dropoff_label}
      </p>
      <p className="text-xs text-secondary">
        {ride.reference} · {ride.rider_name} · {formatPrice(ride.amount_cents)}
      </p>
    </Link>
  );
}

export default function CustomerRides({ userId }) {
  const { t } = useTranslation('support');
  const query = useCustomerRides(userId);
  const customerLink = (
    <Link to={`/customers/${userId}`} className="link">
      {t('rides.openCustomer')}
    </Link>
  );
  return (
    <Card
      isFlush
      title={t('rides.title')}
      actions={customerLink}
      className="xl:support-pane xl:w-72"
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={ReceiptText} title={t('rides.empty')} />
          ) : (
            <ul className="h-full space-y-2 overflow-y-auto px-4 pb-4">
              {items.map((ride) => (
                <li key={ride.id}>
                  <RideLink ride={ride} />
                </li>
              ))}
            </ul>
          )
        }
      </QueryState>
    </Card>
  );
}
