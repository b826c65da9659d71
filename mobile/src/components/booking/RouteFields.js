import { useTranslation } from 'react-i18next';
import { useDraft, useDraftActions } from '../../hooks/bookingDraft';
import { createStyles } from '../../styles/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Divider, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The draft's From and To. `onEdit` receives the end: pickup or dropoff. */
export function RouteFields({ onEdit, dropoffAction }) {
  const { t } = useTranslation();
  const { pickup, dropoff } = useDraft();
  const { updateDraft } = useDraftActions();
  return (
    <Column>
      <RouteField
        icon="trip-origin"
        iconColor="accent"
        label={t('booking.home.from')}
        placeholder={t('booking.home.fromPlaceholder')}
        location={pickup}
        onPress={() => onEdit('pickup')}
      >
        {Boolean(pickup ?? dropoff) && (
          <IconButton
            icon="swap-vert"
            color="textSecondary"
            label={t('booking.home.swap')}
            onPress={() => updateDraft({ pickup: dropoff, dropoff: pickup })}
          />
        )}
      </RouteField>
      <Divider />
      <RouteField
        icon="place"
        iconColor="deep"
        label={t('booking.home.to')}
        placeholder={t('booking.home.toPlaceholder')}
        location={dropoff}
        onPress={() => onEdit('dropoff')}
      >
        {dropoffAction}
      </RouteField>
    </Column>
  );
}

function RouteField({ icon, iconColor, label, placeholder, location, onPress, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Touchable
        aria-label={
          location ? t('booking.home.field', { label, value: location.label }) : placeholder
        }
        style={styles.field}
        onPress={onPress}
      >
        <Icon name={icon} size={20} color={iconColor} />
        {location ? (
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong" numberOfLines={1}>
              {location.label}
            </Text>
          </Column>
        ) : (
          <Text color="textSecondary">{placeholder}</Text>
        )}
      </Touchable>
      <Column style={styles.action}>{children}</Column>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // Aligns the icon, rather than its touch target, with the divider's end.
  action: { marginRight: -spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
  },
}));
