import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/common';

export default function MeetingPointsPage() {
  const { t } = useTranslation('meetingPoints');
  return <PageHeader title={t('title')} />;
}
