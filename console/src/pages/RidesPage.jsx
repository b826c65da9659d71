import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function RidesPage() {
  const { t } = useTranslation('rides');
  return <PageHeader title={t('title')} />;
}
