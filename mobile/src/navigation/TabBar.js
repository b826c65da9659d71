import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useUnreadCount } from '../hooks/inbox';
import { createStyles } from '../styles/theme';

const TAB_ICONS = {
  Home: 'map',
  MyRides: 'receipt-long',
  Membership: 'card-membership',
  Family: 'family-restroom',
  Inbox: 'sms',
  Drive: 'near-me',
  DriverRides: 'list-alt',
  Account: 'person',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnreadMessages = useUnreadCount() > 0;
  // Without a tab of its own, the inbox opens from Account.
  const inboxTabName = state.routeNames.includes('Inbox') ? 'Inbox' : 'Account';
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.map((name, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              {hasUnreadMessages && name === inboxTabName && <View style={styles.unreadDot} />}
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm - 2,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  selectedIndicator: { backgroundColor: colors.tint },
  unreadDot: {
    position: 'absolute',
    top: 2,
    right: 12,
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.logo.apple,
  },
}));
