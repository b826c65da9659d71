import { CreditCard, Hourglass, Wallet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatPrice } from '../../utils/formatters';
import { StatCard, StatGrid } from '../common';

const STATS = [
  { name: 'charged_today_cents', icon: CreditCard, tone: 'success' },
  { name: 'held_cents', icon: Hourglass, tone: 'primary' },
  { name: 'outstanding_credit_cents', icon: Wallet, tone: 'warning' },
];

export default function PaymentStats({ overview }) {
  const { t } = useTranslation('payments');
  return (
    <StatGrid>
      {STATS.map(({ name, icon, tone }) => (
        <StatCard
          key={name}
          label={t(`stats.${name}`)}
          value={overview && formatPrice(overview[name])}
          icon={icon}
          tone={tone}
        />
      ))}
    </StatGrid>
  );
}
