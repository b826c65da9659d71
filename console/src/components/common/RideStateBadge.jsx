import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const RIDE_STATE_TONES = {
  requested: 'neutral',
  confirmed: 'warning',
  assigned: 'primary',
  en_route: 'primary',
  picked_up: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'danger',
};

export default function RideStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge tone={RIDE_STATE_TONES[state]}>{t(`rideStates.${state}`)}</Badge>;
}
