import { ClipboardClock, Euro, Navigation, ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatPrice } from '../../utils/formatters';
import { StatCard, StatGrid } from '../common';

export default function DashboardStats({ dashboard }) {
  const { t } = useTranslation('dashboard');
  const today = dashboard.days.at(-1);
  const counts = dashboard.today_counts_by_state;
  return (
    <StatGrid>
      <StatCard
        label={t('ridesToday')}
        value={formatNumber(today.ride_count)}
        hint={t('common:passengerCount', { count: today.passenger_count })}
        icon={ReceiptText}
        to={`/rides?from_date=${today.local_date}&to_date=${today.local_date}`}
      />
      <StatCard
        label={t('toAssign')}
        value={formatNumber(counts.confirmed)}
        hint={t('assignedCount', { count: counts.assigned })}
        icon={ClipboardClock}
        tone="warning"
        to="/dispatch"
      />
      <StatCard
        label={t('inProgress')}
        value={formatNumber(dashboard.in_progress_count)}
        hint={t('completedCount', { count: counts.completed })}
        icon={Navigation}
        to="/dispatch"
      />
      <StatCard
        label={t('revenueToday')}
        value={formatPrice(today.revenue_cents)}
        hint={t('revenueHint')}
        icon={Euro}
        tone="success"
        to="/payments"
      />
    </StatGrid>
  );
}
