import { View } from 'react-native';

/** A test picks a date with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
