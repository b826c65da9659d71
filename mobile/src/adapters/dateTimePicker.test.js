import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/renderApp';
import { DateTimePicker as AndroidPicker } from './dateTimePicker.android';
import { DateTimePicker as IosPicker } from './dateTimePicker.ios';

const VALUE = new Date('2027-01-14T10:00:00Z');
const PICKED_DAY = new Date('2027-01-16T10:00:00Z');
const PICKED_DATE = new Date('2027-01-16T19:00:00Z');

function renderPicker(Picker) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<Picker title="Pickup time" value={VALUE} minimumDate={VALUE} {...handlers} />);
  return handlers;
}

describe('on iOS', () => {
  test('the picker shows the time of the valley', () => {
    renderPicker(IosPicker);

    expect(screen.UNSAFE_getByType(NativePicker).props.timeZoneName).toBe('Europe/Paris');
  });

  test('the picked date is reported on confirmation', () => {
    const { onConfirm } = renderPicker(IosPicker);

    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Set this time' }));

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });
});

describe('on Android', () => {
  let openDialog;

  beforeEach(() => {
    openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  });

  afterEach(() => openDialog.mockRestore());

  async function pickDate(date) {
    openDialog.mock.lastCall[0].onValueChange({}, date);
    await advanceTime(0);
  }

  test('a time dialog for the picked day follows the date dialog', async () => {
    renderPicker(AndroidPicker);

    await pickDate(PICKED_DAY);

    expect(openDialog.mock.calls.flat()).toMatchObject([
      { mode: 'date', value: VALUE, timeZoneName: 'Europe/Paris' },
      { mode: 'time', value: PICKED_DAY, timeZoneName: 'Europe/Paris', is24Hour: true },
    ]);
  });

  test('the result of the time dialog is reported', async () => {
    const { onConfirm } = renderPicker(AndroidPicker);

    await pickDate(PICKED_DAY);
    await pickDate(PICKED_DATE);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('dismissing the date dialog opens no time dialog', async () => {
    const { onDismiss } = renderPicker(AndroidPicker);

    openDialog.mock.lastCall[0].onDismiss();
    await advanceTime(0);

    expect(onDismiss).toHaveBeenCalled();
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
