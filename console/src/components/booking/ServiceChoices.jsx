import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatPrice } from '../../utils/formatters';
import { Button, ChoiceList, Notice } from '../common';

export default function ServiceChoices({ quote, option, onSelectService, onSelectTime }) {
  const { t } = useTranslation('booking');

  function describeOption({ available, pickup_at, start_date, opens_at, unavailable_reason }) {
    if (available) return t('pickupAt', { time: formatDateTime(pickup_at) });
    if (start_date) return t('startsOn', { date: formatDate(start_date) });
    if (opens_at) return t('opensAt', { time: formatDateTime(opens_at) });
    return t(`unavailable.${unavailable_reason}`);
  }

  const choices = quote.options
    .filter((item) => item.unavailable_reason !== 'wrong_service')
    .map((item) => ({
      value: item.service,
      title: t(`common:services.${item.service}`),
      subtitle: describeOption(item),
      aside: formatPrice(item.price.private_total_cents),
      disabled: !item.available,
    }));

  return (
    <>
      <ChoiceList
        label={t('rides:fields.service')}
        choices={choices}
        value={option?.service}
        onChange={onSelectService}
      />
      {quote.alternative_times.length > 0 && (
        <Notice tone="warning">
          {t('alternatives')}
          <div className="mt-2 flex flex-wrap gap-2">
            {quote.alternative_times.map((instant) => (
              <Button
                key={instant}
                variant="secondary"
                size="small"
                onClick={() => onSelectTime(instant)}
              >
                {formatDateTime(instant)}
              </Button>
            ))}
          </div>
        </Notice>
      )}
    </>
  );
}
