import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, isOutcomeUnknown } from '../services/apiError';
import { createStyles, useTheme } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
  neutral: 'info',
};

/** A message with a coloured left edge. With `onPress` the whole notice is a button. */
export function Notice({ tone = 'info', icon, title, message, onPress, children }) {
  const { text, tint } = useTheme().colors.tones[tone];
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: tone === 'danger' ? 'alert' : undefined };
  return (
    <Container
      style={[styles.notice, { backgroundColor: tint, borderLeftColor: text }]}
      {...containerProps}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Column isFlexible>
        {Boolean(title) && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color={tone}>
            {message}
          </Text>
        )}
      </Column>
      {children}
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Container>
  );
}

/** Shows a failed request, and nothing when `error` is null. A refusal offers no Retry. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" message={getErrorMessage(error)}>
      {onRetry && isOutcomeUnknown(error) && (
        <Button label={t('common.retry')} variant="text" size="small" onPress={() => onRetry()} />
      )}
    </Notice>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderLeftWidth: 4,
    borderRadius: radii.input,
  },
}));
