import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/connectivity';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before a destructive request. `message` states the cost; `mutation` gives its state. */
export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  mutation,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorNotice error={mutation?.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isLoading={mutation?.isPending}
        isDisabled={Boolean(mutation) && !isOnline}
        onPress={() => onConfirm()}
      />
      <Button
        label={dismissLabel ?? t('common.notNow')}
        variant="text"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
