import { Van } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../utils/formatters';
import { Button, Card, EmptyState } from '../common';
import TimelineControls from './TimelineControls';
import TimelineRow, { BAR_CLASSES } from './TimelineRow';
import { calculateOffsetPct, listTicks } from './timelineLayout';

function TimeAxis({ timeline }) {
  return (
    <div aria-hidden className="relative ml-43 h-6 text-xs text-secondary">
      {listTicks(timeline).map((tick) => (
        <span
          key={tick.getTime()}
          style={{ left: `${calculateOffsetPct(timeline, tick)}%` }}
          className="absolute -translate-x-1/2 first:translate-x-0 last:-translate-x-full"
        >
          {formatTime(tick)}
        </span>
      ))}
    </div>
  );
}

function NowLine({ timeline, now }) {
  const offsetPct = calculateOffsetPct(timeline, now);
  if (offsetPct < 0 || offsetPct > 100) return null;
  return (
    <div aria-hidden className="pointer-events-none absolute inset-y-0 right-0 left-43">
      <div style={{ left: `${offsetPct}%` }} className="absolute inset-y-0 w-px bg-danger-solid" />
    </div>
  );
}

function Legend() {
  const { t } = useTranslation('dispatch');
  return (
    <div className="mr-2 flex gap-4 text-xs text-secondary">
      {['assigned', 'reserved'].map((kind) => (
        <span key={kind} className="flex items-center gap-1.5">
          <span className={`h-3 w-5 rounded-sm border ${BAR_CLASSES[kind]}`} />
          {t(`timeline.${kind}`)}
        </span>
      ))}
    </div>
  );
}

export default function VehicleTimeline({ board, onOpenTrip, onMove }) {
  const { t } = useTranslation('dispatch');
  const { vehicles, timeline, now } = board;
  if (vehicles.length === 0) {
    return (
      <Card title={t('timeline.title')}>
        <EmptyState
          icon={Van}
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
        >
          <Button to="/fleet">{t('timeline.emptyAction')}</Button>
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card
      title={t('timeline.title')}
      actions={
        <>
          <Legend />
          <TimelineControls timeline={timeline} now={now} onMove={onMove} />
        </>
      }
    >
      <div className="overflow-x-auto">
        <div className="min-w-160">
          <TimeAxis timeline={timeline} />
          <div className="relative isolate overflow-x-clip">
            <ul aria-label={t('timeline.title')}>
              {vehicles.map((vehicle) => (
                <TimelineRow
                  key={vehicle.id}
                  vehicle={vehicle}
                  now={now}
                  timeline={timeline}
                  onOpenTrip={onOpenTrip}
                />
              ))}
            </ul>
            <NowLine timeline={timeline} now={now} />
          </div>
        </div>
      </div>
    </Card>
  );
}
