import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useToast } from '../../../components';
import { useAdapters } from '../../../hooks/adapters';

// A geo: URI lets an Android driver choose the navigation app.
function buildDirectionsUrl({ lat, lng }) {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

export function useExternalApps() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();
  const openUrl = (url) => links.openUrl(url).catch(() => showToast(t('driver.linkFailed')));
  return {
    openDirections: (stop) => openUrl(buildDirectionsUrl(stop)),
    callRider: (ride) => openUrl(`tel:${ride.phone}`),
  };
}
