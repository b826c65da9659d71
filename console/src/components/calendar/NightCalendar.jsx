import { addMonths, startOfMonth } from 'date-fns';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalTime } from '../../utils/localTime';
import { Card, IconButton } from '../common';
import MonthGrid from './MonthGrid';

const VISIBLE_MONTH_COUNT = 4;
// The server lists the evenings of one year.
const MAX_MONTH_OFFSET = 12 - VISIBLE_MONTH_COUNT;

function LegendItem({ swatchClassName, children }) {
  return (
    <li className="flex items-center gap-2">
      <span className={`size-4 ${swatchClassName}`} />
      {children}
    </li>
  );
}

export default function NightCalendar({ calendar }) {
  const { t } = useTranslation('calendar');
  const [monthOffset, setMonthOffset] = useState(0);
  const currentMonth = startOfMonth(toLocalTime(calendar.today));
  const months = Array.from({ length: VISIBLE_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, monthOffset + index),
  );
  const actions = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('months.previous')}
        disabled={monthOffset === 0}
        onClick={() => setMonthOffset(monthOffset - VISIBLE_MONTH_COUNT)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('months.next')}
        disabled={monthOffset === MAX_MONTH_OFFSET}
        onClick={() => setMonthOffset(monthOffset + VISIBLE_MONTH_COUNT)}
      />
    </>
  );
  return (
    <Card title={t('months.title')} actions={actions}>
      <div className="grid items-start gap-x-8 gap-y-4 sm:grid-cols-2 xl:grid-cols-4">
        {months.map((month) => (
          <MonthGrid key={month.getTime()} month={month} calendar={calendar} />
        ))}
      </div>
      <ul className="mt-4 flex flex-wrap gap-x-6 gap-y-2 text-xs text-secondary">
        <LegendItem swatchClassName="rounded-full bg-primary">{t('months.night')}</LegendItem>
        <LegendItem swatchClassName="bg-warning-tint">{t('periods.holiday')}</LegendItem>
      </ul>
    </Card>
  );
}
