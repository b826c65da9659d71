import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function MembershipsPage() {
  const { t } = useTranslation('memberships');
  return <PageHeader title={t('title')} />;
}
