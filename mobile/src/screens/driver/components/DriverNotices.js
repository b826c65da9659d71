import { useTranslation } from 'react-i18next';
import { IconButton, Notice } from '../../../components';
import { useDriverNotices } from '../hooks/useDriverNotices';

export function DriverNotices() {
  const { t } = useTranslation();
  const { notices, dismissNotice } = useDriverNotices();
  return notices.map(({ rideId, title, message }) => (
    <Notice key={rideId} tone="danger" icon="event-busy" title={title} message={message}>
      <IconButton
        icon="close"
        color="danger"
        label={t('driver.notice.dismiss')}
        onPress={() => dismissNotice(rideId)}
      />
    </Notice>
  ));
}
