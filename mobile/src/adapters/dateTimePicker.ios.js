import NativePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '../components/DateTimeSheet';
import { Column } from '../components/Layout';
import { useTheme } from '../styles/theme';
import { TIME_ZONE } from '../utils/valleyTime';

// Both locales use the 24-hour clock, like the rest of the app.
const PICKER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** Open while mounted. Calls `onConfirm(date)` or `onDismiss()`. */
export function DateTimePicker({ minimumDate, maximumDate, minuteInterval, ...sheetProps }) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();
  return (
    <DateTimeSheet {...sheetProps}>
      {(date, setDate) => (
        <Column align="center">
          <NativePicker
            mode="datetime"
            display="spinner"
            value={date}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            minuteInterval={minuteInterval}
            timeZoneName={TIME_ZONE}
            locale={PICKER_LOCALES[i18n.language]}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(event, pickedDate) => setDate(pickedDate)}
          />
        </Column>
      )}
    </DateTimeSheet>
  );
}
