import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function AreaDataPage() {
  const { t } = useTranslation('areaData');
  return <PageHeader title={t('title')} />;
}
