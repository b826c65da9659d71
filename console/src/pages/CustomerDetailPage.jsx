import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router-dom';
import { DetailState } from '../components/common';
import CustomerHeader from '../components/customers/CustomerHeader';
import CustomerSummary from '../components/customers/CustomerSummary';
import RideTable from '../components/rides/RideTable';
import { useCustomer } from '../hooks/useCustomers';
import { useRides } from '../hooks/useRides';

const RIDES_PER_PAGE = 10;

function CustomerRides({ customerId }) {
  const { t } = useTranslation('rides');
  const rides = useRides({ customer_id: customerId, limit: RIDES_PER_PAGE });
  return <RideTable title={t('title')} query={rides} />;
}

export default function CustomerDetailPage() {
  const { t } = useTranslation('customers');
  const query = useCustomer(useParams().customerId);
  const back = { to: '/customers', label: t('backToList') };
  return (
    <DetailState query={query} title={t('pendingTitle')} back={back}>
      {(customer) => (
        <>
          <CustomerHeader customer={customer} back={back} />
          <CustomerSummary customer={customer} />
          <CustomerRides key={customer.id} customerId={customer.id} />
        </>
      )}
    </DetailState>
  );
}
