import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Wraps an inline date and time input. `children(date, setDate)` renders it. */
export function DateTimeSheet({ title, value, onConfirm, onDismiss, children }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <Text variant="small" color="textSecondary">
        {t('booking.time.zoneHint')}
      </Text>
      {children(date, setDate)}
      <Button
        label={t('booking.time.confirm')}
        isDisabled={date === null}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
