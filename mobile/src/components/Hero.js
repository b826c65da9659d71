import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createStyles, useTheme } from '../styles/theme';

/** The blue header with a mountain ridge. The content below may cover its last `overlap` points. */
export function Hero({ overlap = 0, ridgeHeight = 72, style, children }) {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const layout = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: overlap + spacing.xl,
    marginBottom: -overlap,
  };
  return (
    <View style={[styles.hero, layout, style]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.ridge} aria-hidden>
        <Svg width="100%" height={ridgeHeight} viewBox="0 0 390 100" preserveAspectRatio="none">
          <Path
            fill={colors.heroOverlay}
            d="M0 62 48 24 85 52 140 0 200 58 246 26 292 62 338 14 390 60V100H0Z"
          />
          <Path
            fill={colors.heroOverlay}
            d="M0 84 66 56 122 84 186 50 252 86 320 58 390 86V100H0Z"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  hero: { overflow: 'hidden', paddingHorizontal: spacing.lg, backgroundColor: colors.hero },
  ridge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
