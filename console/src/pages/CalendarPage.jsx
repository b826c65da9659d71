import { CalendarDays, CalendarPlus, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NightCalendar from '../components/calendar/NightCalendar';
import PeriodDialog from '../components/calendar/PeriodDialog';
import PeriodTable from '../components/calendar/PeriodTable';
import { Button, EmptyState, Notice, PageHeader } from '../components/common';
import { useAction } from '../hooks/useAction';
import { useCalendar } from '../hooks/useTariffs';
import { addOfficialHolidays } from '../services/tariffsApi';
import { formatDate } from '../utils/formatters';

export default function CalendarPage() {
  const { t } = useTranslation('calendar');
  const query = useCalendar();
  const calendar = query.data;
  const [isAddOpen, setIsAddOpen] = useState(false);
  const fill = useAction(addOfficialHolidays, {
    successMessage: ({ added_count: count }) =>
      count > 0 ? t('fill.success', { count }) : t('fill.nothingToAdd'),
  });
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button
          variant="outline"
          icon={CalendarPlus}
          isLoading={fill.isPending}
          onClick={() => fill.run()}
        >
          {t('fill.action')}
        </Button>
        <Button icon={Plus} onClick={() => setIsAddOpen(true)}>
          {t('add.title')}
        </Button>
      </PageHeader>
      {calendar?.is_running_out && (
        <Notice tone="warning">
          {t('runningOut', { date: formatDate(calendar.last_date ?? calendar.today) })}
        </Notice>
      )}
      {calendar && <NightCalendar calendar={calendar} />}
      <PeriodTable
        query={query}
        empty={
          <EmptyState icon={CalendarDays} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {isAddOpen && <PeriodDialog onClose={() => setIsAddOpen(false)} />}
    </>
  );
}
