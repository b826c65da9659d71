import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useNow } from '../../../hooks/clock';
import { useIsOnline } from '../../../hooks/connectivity';
import { useQueuedActions } from '../../../hooks/driver';

// Online, an action is usually sent sooner than this, and the badge would only flash.
const MIN_PENDING_MS = 3000;

export function PendingBadge() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(MIN_PENDING_MS);
  const pendingActions = (useQueuedActions() ?? []).filter(({ status }) => status === 'pending');
  if (pendingActions.length === 0) return null;
  if (isOnline && now - Date.parse(pendingActions[0].occurredAt) < MIN_PENDING_MS) return null;
  const label = t('driver.pending', { count: pendingActions.length });
  return <Badge tone="warning" icon="cloud-upload" label={label} />;
}
