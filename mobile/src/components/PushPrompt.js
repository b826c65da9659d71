import { useTranslation } from 'react-i18next';
import { useAdapters } from '../hooks/adapters';
import { usePushPermission, useRequestPushPermission } from '../hooks/push';
import { Notice } from './Notice';

/**
 * Offers notifications where their use is obvious, and renders nothing once they are allowed.
 * `benefit`: arrivals, ride or trips.
 */
export function PushPrompt({ benefit }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-active"
      title={t(`inbox.prompt.${permission}`)}
      message={t(`inbox.prompt.benefits.${benefit}`)}
      onPress={() => (permission === 'blocked' ? links.openSettings() : request.mutate())}
    />
  );
}
