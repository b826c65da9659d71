import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLayoutHeight, useBottomInset } from '../../hooks/layout';
import { createStyles } from '../../styles/theme';
import { Column } from '../Layout';

export const HANDLE_HEIGHT = 24;
// Dragged down, the sheet keeps its title in view.
const SNAP_POINTS = [76];
const EXPANDED_INDEX = 1;

/**
 * A draggable sheet over a map, as tall as its content up to `maxHeightRatio` of the window, above
 * a fixed `footer`. Render it last in a flex column. `onHeightChange` reports the expanded height,
 * footer included, for the `padding` of `AreaMap`.
 */
export function MapSheet({ maxHeightRatio = 0.5, footer, onHeightChange, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const maxHeight = Math.round(useWindowDimensions().height * maxHeightRatio);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const height = Math.min(contentHeight + HANDLE_HEIGHT, maxHeight) + footerHeight;

  useEffect(() => {
    onHeightChange?.(height);
  }, [height, onHeightChange]);

  return (
    <>
      <View style={styles.dragArea}>
        <BottomSheet
          index={EXPANDED_INDEX}
          snapPoints={SNAP_POINTS}
          maxDynamicContentSize={maxHeight}
          animateOnMount={false}
          // An accessible container would hide its children from iOS screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onContentSizeChange={(width, measuredHeight) =>
              measuredHeight > 0 && setContentHeight(Math.round(measuredHeight))
            }
          >
            <Column gap="md" style={styles.content}>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View style={[styles.footer, { paddingBottom: bottomInset }]} onLayout={handleFooterLayout}>
        {footer && (
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        )}
      </View>
    </>
  );
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  dragArea: { flex: 1, pointerEvents: 'box-none' },
  background: {
    ...shadows.sheet,
    // In dark mode the shadow alone does not separate the sheet from the map.
    borderTopWidth: 1,
    borderColor: colors.track,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footerContent: { padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { backgroundColor: colors.card },
}));
