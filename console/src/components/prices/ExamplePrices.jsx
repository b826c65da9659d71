import { useTranslation } from 'react-i18next';
import { formatDistance, formatPrice } from '../../utils/formatters';
import { Table } from '../common';

const FIELDS_BY_COLUMN = {
  standard: 'standard_cents',
  shared: 'shared_cents',
  member: 'member_cents',
  memberShared: 'member_shared_cents',
};

export default function ExamplePrices({ serviceTypes }) {
  const { t } = useTranslation('prices');
  const columns = [
    {
      title: t('examples.service'),
      render: ({ code }) => <span className="font-semibold">{t(`common:services.${code}`)}</span>,
    },
    {
      title: t('examples.distance'),
      align: 'right',
      render: ({ example }) => formatDistance(example.distance_m),
    },
    ...Object.entries(FIELDS_BY_COLUMN).map(([column, field]) => ({
      title: t(`examples.${column}`),
      align: 'right',
      render: ({ example }) => formatPrice(example[field]),
    })),
  ];
  return (
    <>
      <Table
        label={t('examples.title')}
        columns={columns}
        rows={serviceTypes}
        getRowKey={({ code }) => code}
      />
      <p className="border-t border-divider px-4 py-3 text-xs text-secondary">
        {t('examples.note')}
      </p>
    </>
  );
}
