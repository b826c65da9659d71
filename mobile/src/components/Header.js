import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles/theme';
import { Hero } from './Hero';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const HERO_OVERLAP = 52;

export function BackButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}

/** The bar of a pushed screen. `step` and `stepCount` add the progress of a flow. */
export function Header({ title, step, stepCount, action }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.bar}>
        <BackButton />
        <Text variant="h4" align="center" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.action}>
          {step ? (
            <Text variant="caption" color="textSecondary">{`${step}/${stepCount}`}</Text>
          ) : (
            action
          )}
        </View>
      </Row>
      {Boolean(step) && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * step) / stepCount}%` }]} />
        </View>
      )}
    </View>
  );
}

/** The plain header of a tab. `children` go under the title. */
export function TabHeader({ title, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
      <Column gap="md" style={styles.tabContent}>
        <Text variant="h2" role="heading">
          {title}
        </Text>
        {children}
      </Column>
    </View>
  );
}

/** The blue header of a tab, which the first card overlaps. Pass it to `Screen` as `hero`. */
export function HeroHeader({ title, subtitle, action }) {
  return (
    <Hero overlap={HERO_OVERLAP}>
      <Row>
        <Column isFlexible>
          <Text variant="h2" color="onPrimary" role="heading">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="onPrimary">
              {subtitle}
            </Text>
          )}
        </Column>
        {action}
      </Row>
    </Hero>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  surface: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  bar: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'center' },
  track: { height: 3, backgroundColor: colors.track },
  progress: { height: 3, backgroundColor: colors.primary },
  tabContent: { padding: spacing.lg, paddingBottom: spacing.md },
}));
