import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function FleetPage() {
  const { t } = useTranslation('fleet');
  return <PageHeader title={t('title')} />;
}
