import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../components';
import { useAdapters } from '../../../../hooks/adapters';
import { useBackgroundPermission } from '../../../../hooks/driver';

export function PermissionNotice({ isStarted }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { permission, requestPermission } = useBackgroundPermission();
  if (!permission || permission === 'granted') return null;
  const canAsk = permission === 'undetermined';
  return (
    <>
      <Notice
        tone="warning"
        icon="location-off"
        title={t(isStarted ? 'driver.permission.lostTitle' : 'driver.permission.title')}
        message={t(`driver.permission.${permission}`)}
      />
      <Button
        size="driver"
        icon={canAsk ? 'my-location' : 'settings'}
        label={t(canAsk ? 'driver.permission.allow' : 'common.openSettings')}
        onPress={() => (canAsk ? requestPermission() : links.openSettings())}
      />
    </>
  );
}
