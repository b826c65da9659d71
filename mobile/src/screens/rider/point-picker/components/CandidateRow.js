import { useTranslation } from 'react-i18next';
import { Column, Text, Touchable } from '../../../../components';
import { formatDistance, formatDuration } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';
import { LocationIcon, LocationText } from './LocationRow';

// Slower than the usual 1.3 m/s, for snow and ski boots.
const WALKING_SPEED_M_PER_S = 1;

export function CandidateRow({ candidate, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, commune, distanceM, meeting_point_id: meetingPointId } = candidate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <LocationIcon kind={meetingPointId ? 'meeting_point' : 'address'} />
      <LocationText title={label} subtitle={commune} />
      {distanceM > 0 && (
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatDistance(distanceM)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('booking.picker.walk', {
              duration: formatDuration(distanceM / WALKING_SPEED_M_PER_S),
            })}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
