import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../hooks/adapters';
import { createStyles } from '../../styles/theme';
import { AppleLogo } from '../AppleLogo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MapLabel } from './MapLabel';
import { createPinIndex, listPins, PIN_SIZE } from './pins';

export function MeetingPointPins({
  meetingPoints,
  viewport,
  bottomOffset,
  onMeetingPointPress,
  onClusterPress,
}) {
  const index = useMemo(() => createPinIndex(meetingPoints), [meetingPoints]);
  const pins = useMemo(
    () => listPins(index, viewport, bottomOffset),
    [index, viewport, bottomOffset],
  );

  function handlePress(pin) {
    if (pin.expansionZoom) onClusterPress(pin.point, pin.expansionZoom + 1);
    else onMeetingPointPress?.(pin.meetingPoints[0]);
  }

  return pins.map((pin) => (
    <Fragment key={pin.id}>
      <ApplePin pin={pin} onPress={() => handlePress(pin)} />
      {pin.labelSide && (
        <MapLabel key={pin.labelSide} point={pin.point} side={pin.labelSide} text={pin.label} />
      )}
    </Fragment>
  ));
}

function ApplePin({ pin, onPress }) {
  const { t } = useTranslation();
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const count = pin.meetingPoints.length;
  const name = count === 1 ? pin.meetingPoints[0].name : pin.label;
  return (
    <Marker point={pin.point} isPressable>
      <Touchable
        aria-label={t('booking.map.pin', { count, name })}
        style={styles.target}
        onPress={onPress}
      >
        <View style={styles.pin}>
          <AppleLogo size={18} />
        </View>
        {count > 1 && (
          <View style={styles.countBadge}>
            <Text color="onPrimary" allowFontScaling={false} style={styles.count}>
              {count}
            </Text>
          </View>
        )}
      </Touchable>
    </Marker>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    ...shadows.card,
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.map.roadCasing,
    borderRadius: radii.round,
    backgroundColor: colors.map.pin,
  },
  countBadge: {
    position: 'absolute',
    top: 1,
    right: 2,
    minWidth: 15,
    paddingHorizontal: 3,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  count: { fontSize: 10, lineHeight: 15, fontWeight: '700', textAlign: 'center' },
}));
