import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNotice, QueryState, SkeletonCards, Text } from '../../../../components';
import { useNow } from '../../../../hooks/clock';
import { useIsOnline } from '../../../../hooks/connectivity';
import { usePairingCode } from '../../../../hooks/family';
import { formatTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export function PairingCode({ child }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const query = usePairingCode(child.id);

  function renderCode({ code, expires_at: expiresAt }) {
    const isExpired = new Date(expiresAt) <= now;
    return (
      <Card>
        <Text variant="h4" align="center" role="heading">
          {t('family.pairing.title', { name: child.name })}
        </Text>
        <Text
          variant="display"
          color={isExpired ? 'neutral' : 'accent'}
          align="center"
          selectable
          maxFontSizeMultiplier={1.2}
          accessibilityLabel={[...code].join(' ')}
          testID="pairing-code"
          style={[styles.code, isExpired && styles.expiredCode]}
        >
          {`${code.slice(0, 4)} ${code.slice(4)}`}
        </Text>
        <Text variant="small" color={isExpired ? 'danger' : 'textSecondary'} align="center">
          {isExpired
            ? t('family.pairing.expired')
            : t('family.pairing.validUntil', { time: formatTime(expiresAt) })}
        </Text>
        <ErrorNotice error={query.error} />
        <Button
          label={t('family.pairing.renew')}
          icon="refresh"
          variant={isExpired ? 'primary' : 'text'}
          size="small"
          isLoading={query.isFetching}
          isDisabled={!isOnline}
          onPress={() => query.refetch()}
        />
      </Card>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
      {renderCode}
    </QueryState>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  code: {
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
    letterSpacing: 2,
  },
  expiredCode: { backgroundColor: colors.track, textDecorationLine: 'line-through' },
}));
