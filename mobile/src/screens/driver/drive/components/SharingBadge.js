import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useIsOnline } from '../../../../hooks/connectivity';
import { POSITION_INTERVAL_MS } from '../../../../services/driver/driverSync';

const MAX_POSITION_AGE_MS = 6 * POSITION_INTERVAL_MS;
const APPEARANCES = {
  on: { tone: 'success', icon: 'my-location' },
  queued: { tone: 'warning', icon: 'cloud-off' },
  searching: { tone: 'warning', icon: 'location-searching' },
  off: { tone: 'danger', icon: 'location-disabled' },
};

function getStatus({ trip, lastPosition, entries, refusalMessage }, isOnline, now) {
  if (!trip || refusalMessage) return 'off';
  if (!lastPosition || now - Date.parse(lastPosition.recorded_at) > MAX_POSITION_AGE_MS) {
    return 'searching';
  }
  // A single entry is the request in flight.
  return !isOnline || entries.length > 1 ? 'queued' : 'on';
}

/** Reports what is really happening to positions, not merely that updates were requested. */
export function SharingBadge({ positionState }) {
  const { t } = useTranslation();
  const status = getStatus(positionState, useIsOnline(), useNow(POSITION_INTERVAL_MS));
  return <Badge label={t(`driver.sharing.${status}`)} {...APPEARANCES[status]} />;
}
