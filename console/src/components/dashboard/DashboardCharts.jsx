import { ChartColumn, Clock, Euro } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatLocal, formatNumber, formatPrice } from '../../utils/formatters';
import ColumnChart from './ColumnChart';
import ServiceBreakdown from './ServiceBreakdown';

function sumValues(points) {
  return points.reduce((total, point) => total + point.value, 0);
}

export default function DashboardCharts({ dashboard }) {
  const { t } = useTranslation('dashboard');
  const listDailyPoints = (name) =>
    dashboard.days.map((day) => ({
      label: formatLocal(day.local_date, 'd MMM'),
      value: day[name],
    }));
  const ridePoints = listDailyPoints('ride_count');
  const revenuePoints = listDailyPoints('revenue_cents');
  const hourPoints = dashboard.today_counts_by_hour.map((value, hour) => ({
    label: `${String(hour).padStart(2, '0')}:00`,
    value,
  }));
  const rideChartProps = {
    color: 'primary',
    formatValue: (count) => t('rideCount', { count }),
    formatTick: formatNumber,
  };
  const dayCount = dashboard.days.length;

  return (
    <>
      <div className="grid gap-4 md:grid-cols-[2fr_1fr]">
        <ColumnChart
          title={t('byHour')}
          points={hourPoints}
          empty={{ icon: Clock, title: t('noRidesToday'), message: t('noRidesHint') }}
          {...rideChartProps}
        />
        <ServiceBreakdown counts={dashboard.today_counts_by_service} />
      </div>
      <div className="grid gap-4 md:grid-cols-2">
        <ColumnChart
          title={t('ridesByDay')}
          summary={t('periodTotal', { total: formatNumber(sumValues(ridePoints)), dayCount })}
          points={ridePoints}
          empty={{ icon: ChartColumn, title: t('noRides', { dayCount }) }}
          {...rideChartProps}
        />
        <ColumnChart
          title={t('revenueByDay')}
          summary={t('periodTotal', { total: formatPrice(sumValues(revenuePoints)), dayCount })}
          points={revenuePoints}
          color="deep"
          formatValue={formatPrice}
          formatTick={(cents) => formatPrice(cents, cents % 100 === 0 ? 0 : 2)}
          empty={{ icon: Euro, title: t('noRevenue', { dayCount }) }}
        />
      </div>
    </>
  );
}
