import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PageHeader, QueryState } from '../components/common';
import ExamplePrices from '../components/prices/ExamplePrices';
import ServiceTypeCard from '../components/prices/ServiceTypeCard';
import TariffDialog from '../components/prices/TariffDialog';
import { useServiceTypes } from '../hooks/useTariffs';

export default function PricesPage() {
  const { t } = useTranslation('prices');
  const query = useServiceTypes();
  const [editedServiceType, setEditedServiceType] = useState(null);
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      {query.data && (
        <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
          {query.data.map((serviceType) => (
            <ServiceTypeCard
              key={serviceType.code}
              serviceType={serviceType}
              onEdit={() => setEditedServiceType(serviceType)}
            />
          ))}
        </div>
      )}
      <Card title={t('examples.title')} isFlush>
        <QueryState query={query}>
          {(serviceTypes) => <ExamplePrices serviceTypes={serviceTypes} />}
        </QueryState>
      </Card>
      {editedServiceType && (
        <TariffDialog serviceType={editedServiceType} onClose={() => setEditedServiceType(null)} />
      )}
    </>
  );
}
