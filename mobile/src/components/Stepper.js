import { useTranslation } from 'react-i18next';
import { createStyles } from '../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** Round − and + buttons around `value`. `label` names the quantity for screen readers. */
export function Stepper({ label, value, min = 0, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="h4" align="center" aria-live="polite" style={useStyles().value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({ value: { minWidth: 26 } }));
