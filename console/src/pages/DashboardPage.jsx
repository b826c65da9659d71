import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function DashboardPage() {
  const { t } = useTranslation('dashboard');
  return <PageHeader title={t('title')} />;
}
