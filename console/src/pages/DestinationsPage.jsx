import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function DestinationsPage() {
  const { t } = useTranslation('destinations');
  return <PageHeader title={t('title')} />;
}
