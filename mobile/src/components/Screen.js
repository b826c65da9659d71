import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../hooks/layout';
import { usePullToRefresh } from '../hooks/pullToRefresh';
import { createStyles } from '../styles/theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Column } from './Layout';

/**
 * The frame of a screen: a fixed `header` or `hero`, padded scrolling content and a sticky
 * `footer`, all clear of the keyboard and the home bar. With `isScrollable={false}` the children
 * fill the frame and scroll by themselves.
 */
export function Screen({ header, hero, footer, onRefresh, isScrollable = true, children }) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoider style={styles.screen}>
      {header}
      {hero}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
      <View style={[{ height: bottomInset }, footer && styles.footerInset]} />
    </KeyboardAvoider>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footerInset: { backgroundColor: colors.card },
}));
