import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, Divider, ListRow, Text } from '../../../../components';
import { useAdapters } from '../../../../hooks/adapters';
import { useUnpairDevice } from '../../../../hooks/family';
import { formatLongDate } from '../../../../i18n/format';

export function ChildPhone({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useAdapters();
  const unpairing = useUnpairDevice(child.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, paired_at: pairedAt, phone } = child;

  function closeSheet() {
    setIsConfirming(false);
    unpairing.reset();
  }

  return (
    <Card gap="sm">
      <Text variant="bodyStrong" role="heading">
        {t('family.phone.title')}
      </Text>
      {phone && (
        <>
          <ListRow
            icon="call"
            title={t('family.phone.call', { name })}
            onPress={() => links.openUrl(`tel:${phone}`)}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="smartphone"
        title={t(pairedAt ? 'family.phone.replace' : 'family.phone.connect')}
        subtitle={t(pairedAt ? 'family.phone.replaceHint' : 'family.phone.benefit')}
        onPress={() => navigation.navigate('PairingCode', { childId: child.id })}
      />
      {pairedAt && (
        <>
          <Divider />
          <ListRow
            icon="phonelink-erase"
            title={t('family.phone.disconnect')}
            subtitle={t('family.phone.connectedOn', { date: formatLongDate(pairedAt) })}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('family.phone.disconnectTitle')}
        message={t('family.phone.disconnectMessage', { name })}
        confirmLabel={t('family.phone.disconnectConfirm')}
        mutation={unpairing}
        onConfirm={() => unpairing.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Card>
  );
}
