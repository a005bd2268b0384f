import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { timePickerMock } from '../../../test/mocks/expoModules';
import { getNativeViews } from './getNativeViews';

const { DateTimePickerAndroid } = timePickerMock;
const { TimePicker } = getNativeViews();

const INITIAL_TIME = new Date('2027-03-11T08:00:00Z');
const CHOSEN_TIME = new Date('2027-03-11T17:30:00Z');

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props) {
  const defaultProps = { value: INITIAL_TIME, uses24HourClock: true, onChange, onClose };
  return <TimePicker {...defaultProps} {...props} />;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

if (Platform.OS === 'ios') {
  test('the picker is a time spinner at the value', () => {
    render(createPicker());
    expect(screen.root.props).toMatchObject({
      mode: 'time',
      display: 'spinner',
      value: INITIAL_TIME,
    });
  });

  test('the spinner reports the time that it first shows', () => {
    render(createPicker());
    expect(onChange).toHaveBeenCalledWith(INITIAL_TIME);
  });

  test('turning the spinner reports the time and keeps it open', () => {
    render(createPicker());
    fireEvent(screen.root, 'valueChange', {}, CHOSEN_TIME);
    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
    expect(onClose).not.toHaveBeenCalled();
  });
} else {
  test('the dialog opens at the value, in the clock format', () => {
    render(createPicker({ uses24HourClock: false }));
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: INITIAL_TIME,
      is24Hour: false,
    });
  });

  test('a render with new props does not reopen the dialog', () => {
    render(createPicker());
    screen.rerender(createPicker({ value: CHOSEN_TIME, onChange: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirming reports the time to the latest handler and closes', () => {
    render(createPicker({ onChange: jest.fn() }));
    screen.rerender(createPicker());
    getDialogOptions().onValueChange({}, CHOSEN_TIME);
    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling closes with no change', () => {
    render(createPicker());
    getDialogOptions().onDismiss();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    render(createPicker());
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
