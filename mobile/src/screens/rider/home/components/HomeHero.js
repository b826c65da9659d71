import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, Hero, Icon, Row, Text, Touchable } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useMembershipStatus } from '../../../../hooks/membership';
import { useProfile } from '../../../../hooks/profile';
import { formatPrice } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';
import { getValleyTime } from '../../../../utils/valleyTime';
import { InboxButton } from './InboxButton';

const CARD_OVERLAP = 44;

function getDayPeriod(now) {
  const { hour } = getValleyTime(now);
  if (hour >= 18 || hour < 5) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHero() {
  const { t } = useTranslation();
  const profile = useProfile();
  const now = useNow();
  return (
    <Hero overlap={CARD_OVERLAP}>
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="small" color="onPrimary">
            {t(`booking.home.${getDayPeriod(now)}`)}
          </Text>
          <Text variant="h2" color="onPrimary" role="heading" numberOfLines={1}>
            {profile.first_name}
          </Text>
        </Column>
        {profile.role === 'child' ? (
          <HeroChip
            icon="account-balance-wallet"
            label={t('booking.home.credit', { amount: formatPrice(profile.credit_cents) })}
            routeName="Wallet"
          />
        ) : (
          <>
            <MemberChip />
            <InboxButton />
          </>
        )}
      </Row>
    </Hero>
  );
}

function MemberChip() {
  const { t } = useTranslation();
  const discountPct = useMembershipStatus().data?.active?.discount_pct;
  if (!discountPct) return null;
  return (
    <HeroChip
      icon="star"
      label={t('booking.home.member', { discountPct })}
      routeName="Membership"
    />
  );
}

function HeroChip({ icon, label, routeName }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable hitSlop={6} style={styles.chip} onPress={() => navigation.navigate(routeName)}>
      <Icon name={icon} size={14} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.heroChip,
  },
}));
