import { CircleCheck, IdCard, UserX, Wallet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n';
import { formatDate, formatNumber, formatPrice } from '../../utils/formatters';
import { Card, DescriptionList, PhoneLink, StatCard, StatGrid } from '../common';
import CustomerLink from './CustomerLink';

function CustomerStats({ customer }) {
  const { t } = useTranslation('customers');
  const { membership } = customer;
  return (
    <StatGrid>
      <StatCard label={t('credit')} value={formatPrice(customer.credit_cents)} icon={Wallet} />
      <StatCard
        label={t('membership')}
        value={membership ? t(`plans.${membership.plan}`) : t('none')}
        hint={membership && `${formatDate(membership.starts)} – ${formatDate(membership.ends)}`}
        icon={IdCard}
        tone="warning"
      />
      <StatCard
        label={t('completedRides')}
        value={formatNumber(customer.completed_ride_count)}
        icon={CircleCheck}
        tone="success"
      />
      <StatCard
        label={t('noShows')}
        value={formatNumber(customer.no_show_count)}
        icon={UserX}
        tone="danger"
      />
    </StatGrid>
  );
}

function ChildrenCard({ customer }) {
  const { t } = useTranslation('customers');
  return (
    <Card title={t('children')}>
      <ul className="divide-y divide-divider">
        {customer.children.map((child) => (
          <li key={child.id} className="flex justify-between gap-4 py-2 first:pt-0">
            <CustomerLink customer={child} />
            <span className="shrink-0 text-secondary">
              {t('childCredit', { cents: child.credit_cents })}
            </span>
          </li>
        ))}
      </ul>
    </Card>
  );
}

export default function CustomerSummary({ customer }) {
  const { t } = useTranslation('customers');
  const { parent, saved_card: card } = customer;
  const contactItems = [
    [t('common:fields.phone'), customer.phone && <PhoneLink phone={customer.phone} />],
    [t('common:fields.email'), customer.email],
    [t('common:roles.parent'), parent && <CustomerLink customer={parent} />],
    [t('parentPhone'), parent?.phone && <PhoneLink phone={parent.phone} />],
    [t('common:layout.language'), LANGUAGE_NAMES[customer.language]],
    [t('savedCard'), card ? `•••• ${card.last4} · ${card.exp}` : t('noCard')],
  ];
  return (
    <>
      <CustomerStats customer={customer} />
      <div className="grid gap-4 md:auto-cols-fr md:grid-flow-col">
        <Card title={t('details')}>
          <DescriptionList items={contactItems} />
        </Card>
        {customer.children.length > 0 && <ChildrenCard customer={customer} />}
      </div>
    </>
  );
}
