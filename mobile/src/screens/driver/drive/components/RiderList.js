import { useTranslation } from 'react-i18next';
import { Column, Divider, ListRow, Text } from '../../../../components';
import { formatReference } from '../../../../i18n/format';
import { CallButton } from './CallButton';

export function RiderList({ rides }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="bodyStrong" role="heading">
        {t('driver.riders')}
      </Text>
      {rides.map((ride) => (
        <ListRow
          key={ride.id}
          icon="person"
          title={`${ride.rider_first_name} · ${formatReference(ride.reference)}`}
          subtitle={[t('common.passengers', { count: ride.passengers }), ride.note]
            .filter(Boolean)
            .join(' · ')}
        >
          <CallButton ride={ride} />
        </ListRow>
      ))}
    </Column>
  );
}
