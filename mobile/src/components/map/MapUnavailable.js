import { useTranslation } from 'react-i18next';
import { createStyles } from '../../styles/theme';
import { IconBadge } from '../Badges';
import { Column } from '../Layout';
import { Text } from '../Text';

/** Replaces the map in a build that has no Mapbox access token. */
export function MapUnavailable({ camera }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = camera.padding;
  return (
    <Column gap="sm" align="center" style={[styles.notice, { top, bottom }]}>
      <IconBadge icon="map" tone="neutral" size={56} />
      <Text variant="small" color="textSecondary" align="center">
        {t('booking.map.unavailable')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: {
    position: 'absolute',
    left: spacing.xxxl,
    right: spacing.xxxl,
    justifyContent: 'center',
  },
}));
