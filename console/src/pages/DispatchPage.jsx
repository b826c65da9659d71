import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function DispatchPage() {
  const { t } = useTranslation('dispatch');
  return <PageHeader title={t('title')} />;
}
