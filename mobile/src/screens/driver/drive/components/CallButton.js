import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components';
import { createStyles } from '../../../../styles/theme';
import { useExternalApps } from '../../hooks/useExternalApps';

export function CallButton({ ride }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { callRider } = useExternalApps();
  if (!ride.phone) return null;
  return (
    <IconButton
      icon="call"
      variant="tinted"
      label={t('driver.call', { name: ride.rider_first_name })}
      style={styles.button}
      onPress={() => callRider(ride)}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: { width: sizes.driverButton, height: sizes.driverButton },
}));
