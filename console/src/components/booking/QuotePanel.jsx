import { Route } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatDuration } from '../../utils/formatters';
import { EmptyState, Notice, QueryState, Skeleton } from '../common';
import { CheckboxField } from '../forms';
import PayerChoices from './PayerChoices';
import ServiceChoices from './ServiceChoices';

function SharingField({ option, isShared }) {
  const { t } = useTranslation('booking');
  const { price, sharing_unavailable_reason: reason } = option;
  if (reason) return <p className="text-xs text-secondary">{t(`unavailable.${reason}`)}</p>;
  const hint = isShared
    ? t('fallbackConsent', {
        sharedCents: price.total_cents,
        privateCents: price.private_total_cents,
      })
    : t('matchCount', { count: option.matching_ride_count });
  return <CheckboxField name="shared" label={t('shared')} hint={hint} />;
}

/** `booking` comes from `useCallerBooking`. */
export default function QuotePanel({ booking }) {
  const { t } = useTranslation('booking');
  const { quote, option } = booking;
  if (!booking.hasQuoteRequest)
    return <EmptyState icon={Route} title={t('promptTitle')} message={t('promptMessage')} />;
  if (quote.error?.isRefusal) return <Notice tone="danger">{quote.error.message}</Notice>;

  function renderPayers(customer) {
    return (
      <PayerChoices
        customer={customer}
        amountCents={option.price.private_total_cents}
        methods={booking.payerMethods}
        method={booking.payerMethod}
        onSelect={booking.setPayerMethod}
      />
    );
  }

  function renderQuote(data) {
    const summary = [formatDistance(data.distance_m), formatDuration(data.duration_s)];
    if (data.member_discount_pct)
      summary.push(t('memberDiscount', { pct: data.member_discount_pct }));
    return (
      <>
        <p className="text-base font-semibold">{summary.join(' · ')}</p>
        <ServiceChoices
          quote={data}
          option={option}
          onSelectService={booking.setService}
          onSelectTime={booking.selectTime}
        />
        {option && <SharingField option={option} isShared={booking.values.shared} />}
        {option && (
          <QueryState query={booking.customer} skeleton={<Skeleton rowCount={1} className="" />}>
            {renderPayers}
          </QueryState>
        )}
      </>
    );
  }

  return (
    <QueryState query={quote} skeleton={<Skeleton className="" />}>
      {renderQuote}
    </QueryState>
  );
}
