import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/connectivity';
import { useLayoutHeight } from '../hooks/layout';
import { formatTime } from '../i18n/format';
import { createStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const BannerHeightContext = createContext(0);

/** Returns how far the offline banner has moved the screens down, in points. */
export function useBannerHeight() {
  return useContext(BannerHeightContext);
}

/** Shows the offline banner above every screen. The banner takes over the top safe area. */
export function OfflineFrame({ children }) {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, handleBannerLayout] = useLayoutHeight();
  return (
    <Column isFlexible>
      {!isOnline && <OfflineBanner topInset={insets.top} onLayout={handleBannerLayout} />}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        <BannerHeightContext value={isOnline ? 0 : bannerHeight}>{children}</BannerHeightContext>
      </SafeAreaInsetsContext>
    </Column>
  );
}

function OfflineBanner({ topInset, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rideQueries = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ['rides'] });
  const savedAt = Math.max(0, ...rideQueries.map((query) => query.state.dataUpdatedAt));
  return (
    <View role="alert" style={[styles.banner, { paddingTop: topInset }]} onLayout={onLayout}>
      <StatusBar style="light" />
      <Row gap="sm" style={styles.content}>
        <Icon name="cloud-off" size={18} color="onPrimary" />
        <Text variant="small" color="onPrimary" style={styles.message}>
          {savedAt
            ? t('common.offline.bannerWithRides', { time: formatTime(savedAt) })
            : t('common.offline.banner')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: { backgroundColor: colors.banner },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
}));
