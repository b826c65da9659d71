import { useTranslation } from 'react-i18next';
import { Badge } from './Badges';

const STATE_APPEARANCES = {
  requested: { tone: 'warning', icon: 'error' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  assigned: { tone: 'info', icon: 'account-circle' },
  en_route: { tone: 'info', icon: 'near-me' },
  picked_up: { tone: 'info', icon: 'airport-shuttle' },
  completed: { tone: 'neutral', icon: 'flag' },
  cancelled: { tone: 'danger', icon: 'cancel' },
  no_show: { tone: 'danger', icon: 'person-off' },
};

export function RideStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.rideStates.${state}`)} {...STATE_APPEARANCES[state]} />;
}
