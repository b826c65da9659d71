import { addHours } from 'date-fns';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useServerTime';
import { addLocalDays, parseDateTimeInput, toDateInput } from '../../utils/localTime';
import { Button, IconButton } from '../common';

const STEP_HOURS = 2;
const DAY_START_TIME = '07:00';
const BOOKING_HORIZON_DAYS = 180;

/** `onMove` receives the new start as an ISO instant, or null for the current time. */
export default function TimelineControls({ timeline, now, onMove }) {
  const { t } = useTranslation('dispatch');
  const today = useToday();
  const isCurrent = new Date(timeline.starts_at) <= new Date(now);

  function moveBy(hourCount) {
    const startsAt = addHours(timeline.starts_at, hourCount);
    onMove(startsAt <= new Date(now) ? null : startsAt.toISOString());
  }

  function handleDateChange({ target }) {
    if (!target.validity.valid) return;
    onMove(target.value === today ? null : parseDateTimeInput(`${target.value}T${DAY_START_TIME}`));
  }

  return (
    <div className="-my-1 flex items-center gap-1">
      <Button variant="ghost" size="small" disabled={isCurrent} onClick={() => onMove(null)}>
        {t('timeline.now')}
      </Button>
      <IconButton
        icon={ChevronLeft}
        label={t('timeline.earlier')}
        disabled={isCurrent}
        onClick={() => moveBy(-STEP_HOURS)}
      />
      <input
        type="date"
        required
        aria-label={t('timeline.day')}
        min={today}
        max={addLocalDays(today, BOOKING_HORIZON_DAYS)}
        value={toDateInput(timeline.starts_at)}
        onChange={handleDateChange}
        className="h-8 rounded-lg border border-border px-2 text-[13px]"
      />
      <IconButton
        icon={ChevronRight}
        label={t('timeline.later')}
        onClick={() => moveBy(STEP_HOURS)}
      />
    </div>
  );
}
