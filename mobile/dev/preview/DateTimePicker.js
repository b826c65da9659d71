import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DateTimeSheet } from '../../src/components/DateTimeSheet';
import { useTheme } from '../../src/styles/theme';
import { TIME_ZONE } from '../../src/utils/valleyTime';

const IN_VALLEY = { in: tz(TIME_ZONE) };

const toInputValue = (date) => format(date, "yyyy-MM-dd'T'HH:mm", IN_VALLEY);
const parseInputValue = (text) => (text ? new Date(parseISO(text, IN_VALLEY).getTime()) : null);

/** The browser's own input, read as the valley's wall-clock time. */
export function DateTimePicker({ minimumDate, maximumDate, ...sheetProps }) {
  const { colors, isDark, radii, spacing } = useTheme();
  const inputStyle = {
    padding: spacing.lg,
    border: `1.5px solid ${colors.border}`,
    borderRadius: radii.input,
    background: colors.card,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontSize: 18,
  };
  return (
    <DateTimeSheet {...sheetProps}>
      {(date, setDate) => (
        <input
          type="datetime-local"
          aria-label={sheetProps.title}
          defaultValue={toInputValue(sheetProps.value)}
          min={toInputValue(minimumDate)}
          max={toInputValue(maximumDate)}
          style={inputStyle}
          onChange={(event) => setDate(parseInputValue(event.target.value))}
        />
      )}
    </DateTimeSheet>
  );
}
