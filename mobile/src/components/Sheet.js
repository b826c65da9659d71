import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

/** A modal sheet. The backdrop, the close button and Android's back button call `onClose`. */
export function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Animated.View style={[styles.sheet, SLIDE_IN]}>
          <Row style={styles.titleRow}>
            <Text variant="h3" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={{ height: insets.bottom }} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  titleRow: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
