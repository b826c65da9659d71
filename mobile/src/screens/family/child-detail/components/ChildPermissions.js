import { useTranslation } from 'react-i18next';
import { Card, Divider, ErrorNotice, SwitchRow, Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/connectivity';
import { useSaveChild } from '../../../../hooks/family';

export function ChildPermissions({ child }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useSaveChild(child.id);
  const values = { ...child, ...(update.isPending && update.variables) };

  const renderSwitch = (field, icon) => (
    <SwitchRow
      icon={icon}
      title={t(`family.permissions.${field}.title`)}
      subtitle={t(`family.permissions.${field}.subtitle`)}
      value={values[field]}
      isDisabled={!isOnline || update.isPending}
      onValueChange={(value) => update.mutate({ [field]: value })}
    />
  );

  return (
    <Card gap="sm">
      <Text variant="bodyStrong" role="heading">
        {t('family.permissions.title')}
      </Text>
      {renderSwitch('allows_night_rides', 'nightlight')}
      <Divider />
      {renderSwitch('allows_shared_rides', 'group')}
      <ErrorNotice error={update.error} onRetry={() => update.mutate(update.variables)} />
    </Card>
  );
}
