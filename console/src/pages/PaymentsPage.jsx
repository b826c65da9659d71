import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function PaymentsPage() {
  const { t } = useTranslation('payments');
  return <PageHeader title={t('title')} />;
}
