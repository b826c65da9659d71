import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function PricesPage() {
  const { t } = useTranslation('prices');
  return <PageHeader title={t('title')} />;
}
