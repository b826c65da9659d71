import { useTranslation } from 'react-i18next';
import { Card, DescriptionList, PhoneLink } from '../common';
import CustomerLink from '../customers/CustomerLink';

function Person({ phone, children }) {
  return (
    <div className="flex flex-col items-end gap-1">
      {children}
      <PhoneLink phone={phone} />
    </div>
  );
}

export default function RidePeopleCard({ ride }) {
  const { t } = useTranslation('rides');
  const { rider, parent, driver, vehicle } = ride;
  const renderCustomer = (customer) => (
    <Person phone={customer.phone}>
      <CustomerLink customer={customer} />
    </Person>
  );
  const items = [
    [parent ? t('common:roles.child') : t('fields.customer'), renderCustomer(rider)],
    [t('common:roles.parent'), parent && renderCustomer(parent)],
    [t('common:roles.driver'), driver && <Person phone={driver.phone}>{driver.name}</Person>],
    [t('fields.vehicle'), vehicle ? `${ride.vehicle_name} · ${vehicle.plate}` : t('notAssigned')],
  ];
  return (
    <Card title={t('people')}>
      <DescriptionList items={items} />
    </Card>
  );
}
