import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutHeight, useBottomInset } from '../../hooks/layout';
import { createStyles, useTheme } from '../../styles/theme';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { AreaMap } from './AreaMap';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './MapSheet';

const TOOLBAR_HEIGHT = 64;
// The map keeps this height under the toolbar while the sheet is collapsed.
const MIN_MAP_HEIGHT = 96;
// The default spring slows down with the frame rate, and the map is costly to draw.
const SNAP_ANIMATION = { duration: 220 };

/**
 * A full-screen map under a sheet. Collapsed, the sheet fits `summary`; expanded, it also shows
 * `children`. `toolbar` floats over the top of the map. `mapProps` go to `AreaMap`.
 */
export function RouteScreen({ mapProps, toolbar, summary, children }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [screenHeight, handleScreenLayout] = useLayoutHeight();
  const [summaryHeight, handleSummaryLayout] = useLayoutHeight();

  const bottomPadding = { paddingBottom: Math.max(bottomInset, spacing.md) };
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const expandedHeight = Math.max(screenHeight - toolbarBottom, HANDLE_HEIGHT + MIN_MAP_HEIGHT);
  const collapsedHeight = Math.min(HANDLE_HEIGHT + summaryHeight, expandedHeight - MIN_MAP_HEIGHT);
  // On a small phone the route may pass under the toolbar, which leaves it room to be legible.
  const mapTopPadding = Math.min(toolbarBottom, Math.max(0, screenHeight - collapsedHeight) / 4);

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      <AreaMap {...mapProps} padding={{ top: mapTopPadding, bottom: collapsedHeight }} />
      <Row justify="space-between" style={[styles.toolbar, { top: insets.top }]}>
        {toolbar}
      </Row>
      <BottomSheet
        ref={sheetRef}
        snapPoints={[collapsedHeight, expandedHeight]}
        enableDynamicSizing={false}
        animationConfigs={SNAP_ANIMATION}
        animateOnMount={false}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        // By default the sheet is one "slider" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={(index) => setIsExpanded(index > 0)}
      >
        <Touchable
          aria-label={t('rideStatus.details.toggle')}
          aria-expanded={isExpanded}
          hitSlop={{ bottom: spacing.xl }}
          onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : 1)}
        >
          <SheetHandle />
        </Touchable>
        <BottomSheetScrollView>
          <Column gap="md" style={[styles.section, bottomPadding]} onLayout={handleSummaryLayout}>
            {summary}
          </Column>
          <Column gap="lg" style={[styles.section, bottomPadding]}>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TOOLBAR_HEIGHT,
    pointerEvents: 'box-none',
  },
  section: { paddingHorizontal: spacing.lg },
}));
