import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../components';
import { useUnreadCount } from '../../../../hooks/inbox';
import { createStyles } from '../../../../styles/theme';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-none'}
        color="onPrimary"
        label={count > 0 ? t('booking.home.unread', { count }) : t('common.tabs.Inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    borderRadius: radii.round,
    backgroundColor: colors.logo.apple,
    pointerEvents: 'none',
  },
}));
