import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function StaffPage() {
  const { t } = useTranslation('staff');
  return <PageHeader title={t('title')} />;
}
