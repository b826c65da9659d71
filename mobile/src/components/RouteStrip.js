import { useTranslation } from 'react-i18next';
import { createStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function RouteStrip({ from, to }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.strip}>
      <Icon name="route" size={18} color="accent" />
      <Text
        variant="smallStrong"
        color="accent"
        accessibilityLabel={t('common.route', { from, to })}
        style={styles.label}
      >
        {`${from} → ${to}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
  label: { flex: 1 },
}));
