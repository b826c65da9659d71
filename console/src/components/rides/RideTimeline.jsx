import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/formatters';
import { Card } from '../common';

const PROBLEM_KINDS = ['cancelled', 'no_show', 'payment_failed', 'driver_conflict'];

export default function RideTimeline({ events }) {
  const { t } = useTranslation('rides');
  // The reason of a conflict is the kind of the driver's action. Any other reason is free text.
  const getReason = ({ kind, reason }) =>
    kind === 'driver_conflict' ? t(`driverActions.${reason}`) : reason;
  const getActor = (event) =>
    event.actor_role ? event.actor_name || t(`common:roles.${event.actor_role}`) : t('automatic');
  return (
    <Card title={t('timeline')}>
      <ol>
        {events.map((event) => (
          <li
            key={event.id}
            className="relative ml-1.5 border-l-2 border-track pb-3 pl-5 last:border-transparent last:pb-0"
          >
            <span
              className={`absolute top-0 -left-[7px] mt-1 size-3 rounded-full ring-4 ring-card ${PROBLEM_KINDS.includes(event.kind) ? 'bg-danger-solid' : 'bg-primary'}`}
            />
            <p className="font-medium">{t(`events.${event.kind}`)}</p>
            {event.reason && <p className="wrap-anywhere">{getReason(event)}</p>}
            <p className="text-xs text-secondary">
              {formatDateTime(event.occurred_at)} · {getActor(event)}
            </p>
          </li>
        ))}
      </ol>
    </Card>
  );
}
