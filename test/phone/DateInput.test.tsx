import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DateInput } from '../../src/lib/phone/DateInput';
import type { DateInputProps } from '../../src/types/device';

jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./datePickerMock').datePickerMock);

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const onChange = jest.fn();

const field = () => screen.getByRole('button', { name: 'Date' });
const calendar = () => screen.UNSAFE_queryByType(DateTimePicker);

function renderField(props: Partial<DateInputProps> = {}) {
  render(
    <DateInput
      label="Date"
      valueText="7 January 2027"
      value="2027-01-07"
      today="2027-01-20"
      language="en"
      isDark={false}
      onChange={onChange}
      {...props}
    >
      <Text>7 Jan</Text>
    </DateInput>,
  );
}

/** What the platform's picker was given. */
function openPicker() {
  fireEvent.press(field());
  return Platform.OS === 'ios' ? calendar()?.props : openDialog.mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

test('a screen reader hears the label and the day', () => {
  renderField();

  expect(field()).toHaveAccessibilityValue({ text: '7 January 2027' });
});

test.each([
  ['2027-01-07', new Date(2027, 0, 7, 12)],
  [null, new Date(2027, 0, 20, 12)],
])('with the value %s the picker opens on that day, or else today', (value, date) => {
  renderField({ value });

  expect(openPicker()).toMatchObject({ mode: 'date', value: date });
});

test.each([0, 23])("a day picked at %i:30 is that day on the phone's clock", (hour) => {
  renderField();

  openPicker()?.onValueChange({}, new Date(2027, 0, 1, hour, 30));

  expect(onChange.mock.calls).toEqual([['2027-01-01']]);
});

if (Platform.OS === 'ios') {
  test("the calendar is Gregorian, in the app's language and theme, and folds at a second press", () => {
    renderField({ language: 'ar', isDark: true });

    expect(openPicker()).toMatchObject({ display: 'inline', locale: 'ar@calendar=gregorian', themeVariant: 'dark' });
    expect(field()).toBeExpanded();

    fireEvent.press(field());
    expect(calendar()).toBeNull();
  });

  test('an empty field takes the day that the calendar marks', () => {
    renderField({ value: null });

    openPicker();

    expect(onChange).toHaveBeenCalledWith('2027-01-20');
  });
} else {
  test('an empty field stays empty until the dialog is confirmed', () => {
    renderField({ value: null });

    openPicker();

    expect(onChange).not.toHaveBeenCalled();
    expect(calendar()).toBeNull();
  });
}
