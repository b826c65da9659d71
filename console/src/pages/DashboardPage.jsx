import { useTranslation } from 'react-i18next';
import BookForCallerButton from '../components/booking/BookForCallerButton';
import { PageHeader, QueryState, Skeleton } from '../components/common';
import DashboardCharts from '../components/dashboard/DashboardCharts';
import DashboardStats from '../components/dashboard/DashboardStats';
import SetupWarnings from '../components/dashboard/SetupWarnings';
import { useDashboard } from '../hooks/useDashboard';
import { useToday } from '../hooks/useServerTime';
import { formatDay } from '../utils/formatters';

export default function DashboardPage() {
  const { t } = useTranslation('dashboard');
  const query = useDashboard();
  const today = useToday();
  const skeleton = (
    <Skeleton rowCount={4} className="grid gap-4 space-y-0! *:h-48 sm:grid-cols-2" />
  );
  return (
    <>
      <PageHeader title={t('title')} subtitle={formatDay(today)}>
        <BookForCallerButton />
      </PageHeader>
      <QueryState query={query} skeleton={skeleton}>
        {(dashboard) => (
          <>
            <SetupWarnings warnings={dashboard.warnings} />
            <DashboardStats dashboard={dashboard} />
            <DashboardCharts dashboard={dashboard} />
          </>
        )}
      </QueryState>
    </>
  );
}
