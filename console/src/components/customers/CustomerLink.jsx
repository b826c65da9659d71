import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

export default function CustomerLink({ customer }) {
  const { t } = useTranslation('customers');
  return (
    <Link to={`/customers/${customer.id}`} className="link wrap-anywhere">
      {customer.name || t('unnamed')}
    </Link>
  );
}
