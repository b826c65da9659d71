import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import { useStartBooking } from '../../../hooks/bookingNavigation';
import { useIsOnline } from '../../../hooks/connectivity';
import { formatPrice } from '../../../i18n/format';
import { createStyles } from '../../../styles/theme';
import { LastRideNotice } from './LastRideNotice';

/** With `onOpen`, the name row is a button. `children` go above the actions. */
export function ChildCard({ child, onOpen, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { bookForChild } = useStartBooking();
  const Summary = onOpen ? Touchable : View;
  const actionProps = {
    variant: 'outline',
    size: 'small',
    isDisabled: !isOnline,
    style: styles.action,
  };
  return (
    <Card>
      <Summary onPress={onOpen}>
        <Row>
          <Avatar name={child.name} />
          <Column isFlexible>
            <Row gap="xs">
              <Text variant="h4" numberOfLines={2} style={styles.name}>
                {child.name}
              </Text>
              {onOpen && <Icon name="chevron-right" size={20} />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {t('family.born', { year: child.birth_year })}
            </Text>
          </Column>
          <Column align="flex-end">
            <Text variant="h3">{formatPrice(child.credit_cents)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('family.credit')}
            </Text>
          </Column>
        </Row>
      </Summary>
      {child.last_ride && <LastRideNotice ride={child.last_ride} />}
      {children}
      <Row align="stretch">
        <Button
          {...actionProps}
          icon="add-card"
          label={t('family.topUp')}
          aria-label={t('family.actionFor', { action: t('family.topUp'), name: child.name })}
          onPress={() => navigation.navigate('TopUp', { childId: child.id })}
        />
        <Button
          {...actionProps}
          icon="airport-shuttle"
          label={t('family.book')}
          aria-label={t('family.actionFor', { action: t('family.book'), name: child.name })}
          onPress={() => bookForChild({ id: child.id, firstName: child.name })}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  name: { flexShrink: 1 },
  action: { flex: 1, paddingHorizontal: spacing.sm },
}));
