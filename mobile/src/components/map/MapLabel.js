import { View } from 'react-native';
import { useAdapters } from '../../hooks/adapters';
import { createStyles } from '../../styles/theme';
import { Text } from '../Text';
import { LABEL_MAX_WIDTH, LABEL_OFFSET } from './pins';

const LABEL_LAYOUTS = {
  right: { anchor: { x: 0, y: 0.5 }, style: { paddingLeft: LABEL_OFFSET } },
  left: { anchor: { x: 1, y: 0.5 }, style: { paddingRight: LABEL_OFFSET } },
  bottom: { anchor: { x: 0.5, y: 0 }, style: { paddingTop: LABEL_OFFSET } },
  top: { anchor: { x: 0.5, y: 1 }, style: { paddingBottom: LABEL_OFFSET } },
};

/** `side` is the side of `point` on which `text` is drawn: right, left, bottom or top. */
export function MapLabel({ point, side, text }) {
  const { Marker } = useAdapters().map;
  const styles = useStyles();
  const { anchor, style } = LABEL_LAYOUTS[side];
  return (
    <Marker point={point} anchor={anchor}>
      <View style={style} aria-hidden>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {text}
        </Text>
      </View>
    </Marker>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    maxWidth: LABEL_MAX_WIDTH,
    color: colors.map.label,
    textShadowColor: colors.map.land,
    textShadowRadius: 3,
  },
}));
