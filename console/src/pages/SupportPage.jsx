import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function SupportPage() {
  const { t } = useTranslation('support');
  return <PageHeader title={t('title')} />;
}
