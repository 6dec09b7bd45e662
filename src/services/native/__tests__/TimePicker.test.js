import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import TimePicker from '../TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const getPickerProps = () =>
  Platform.select({ios: DateTimePicker, android: DateTimePickerAndroid.open})
    .mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it("shows a time that the phone's time zone skips today", () => {
  jest.setSystemTime(new Date('2027-03-28T10:00:00Z'));

  render(<TimePicker time="02:30" />);

  expect(getPickerProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-28T02:30:00Z'),
  });
});

it('reports the picked time as HH:mm', () => {
  const handleChange = jest.fn();
  render(<TimePicker time="22:00" onChange={handleChange} />);

  getPickerProps().onValueChange({}, new Date('2027-06-08T00:05:00Z'));

  expect(handleChange).toHaveBeenCalledWith('00:05');
});

it("does not reopen Android's dialog on a render", () => {
  render(<TimePicker time="22:00" onChange={() => {}} />);
  DateTimePickerAndroid.open.mockClear();

  screen.rerender(<TimePicker time="22:00" onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
