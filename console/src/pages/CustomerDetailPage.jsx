import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function CustomerDetailPage() {
  const { t } = useTranslation('customers');
  return <PageHeader title={t('title')} />;
}
