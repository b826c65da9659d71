import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { TIME_ZONE } from '../utils/valleyTime';

/** Resolves to the picked date, or to null when the dialog is dismissed. */
function openDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: TIME_ZONE,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Open while mounted. Android has no `datetime` mode, so a time dialog follows a date dialog. */
export function DateTimePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const pickDateTime = useEffectEvent(async () => {
    const day = await openDialog({ mode: 'date', value, minimumDate, maximumDate });
    const date = day && (await openDialog({ mode: 'time', value: day, is24Hour: true }));
    if (date) onConfirm(date);
    else onDismiss();
  });

  useEffect(() => {
    pickDateTime();
  }, []);

  return null;
}
