import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function CalendarPage() {
  const { t } = useTranslation('calendar');
  return <PageHeader title={t('title')} />;
}
