import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { IosDateTimePicker } from './ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date('2027-01-09T11:12:00Z');
const PICKED_TIME = new Date('2027-01-09T20:30:00Z');

function buildProps() {
  return {
    mode: 'datetime',
    value: new Date('2027-01-11T11:12:00Z'),
    timeZone: 'America/Cuiaba',
    confirmLabel: 'Pronto',
    cancelLabel: 'Cancelar',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
  };
}

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  it("asks for the time of the picked day, in the account's time zone", () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    getOpenDialog().onValueChange({}, PICKED_DAY);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY, timeZoneName: 'America/Cuiaba' });
  });

  it('reports the value once, after the second dialog', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getOpenDialog().onValueChange({}, PICKED_DAY);
    getOpenDialog().onValueChange({}, PICKED_TIME);

    expect(props.onPick.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it.each([
    ['Pronto', [[PICKED_TIME]]],
    ['Cancelar', []],
  ])('reports a changed value only when confirmed (%s)', (label, expectedCalls) => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, PICKED_TIME);
    fireEvent.press(screen.getByText(label));

    expect(props.onPick.mock.calls).toEqual(expectedCalls);
  });
});
