import { useTranslation } from 'react-i18next';
import Badge from './Badge';

export default function ActiveBadge({ isActive }) {
  const { t } = useTranslation();
  return (
    <Badge tone={isActive ? 'success' : 'neutral'}>{isActive ? t('active') : t('inactive')}</Badge>
  );
}
