import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppleLogo, Card, Column, Hero, Screen, Text } from '../../components';
import { createStyles } from '../../styles/theme';

const TALL_WINDOW_HEIGHT = 720;

/** The brand hero with a form card over it. `footer` goes under the card. */
export function AuthLayout({ title, intro, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <Screen isScrollable={false}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <Hero overlap={64} ridgeHeight={150} style={styles.hero}>
          <Column align="center" gap="xs" style={isTall && styles.tallBrand}>
            <View style={styles.logo}>
              <AppleLogo size={58} />
            </View>
            <Text variant="display" color="onPrimary">
              Reinette
            </Text>
            <Text color="onPrimary" align="center">
              {t('auth.tagline')}
            </Text>
          </Column>
        </Hero>
        <Column gap="md" style={styles.content}>
          <Card gap="lg" isFloating style={styles.card}>
            <Column gap="xs">
              <Text variant="h2" role="heading">
                {title}
              </Text>
              <Text variant="small" color="textSecondary">
                {intro}
              </Text>
            </Column>
            {children}
          </Card>
          {footer}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  tallBrand: { paddingVertical: spacing.xxxl },
  logo: {
    padding: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.logo.disc,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  card: { padding: spacing.xl, borderRadius: radii.chip },
}));
