import { CircleCheck, ClipboardClock, MessageSquareText, Navigation } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/formatters';
import { StatCard, StatGrid } from '../common';

const STATS = [
  { name: 'to_assign_count', icon: ClipboardClock, tone: 'warning' },
  { name: 'in_progress_count', icon: Navigation, tone: 'primary' },
  { name: 'completed_today_count', icon: CircleCheck, tone: 'success' },
  { name: 'unanswered_thread_count', icon: MessageSquareText, tone: 'danger', to: '/support' },
];

export default function DispatchStats({ board }) {
  const { t } = useTranslation('dispatch');
  return (
    <StatGrid>
      {STATS.map(({ name, ...props }) => (
        <StatCard
          key={name}
          label={t(`stats.${name}`)}
          value={formatNumber(board[name])}
          {...props}
        />
      ))}
    </StatGrid>
  );
}
