import { fireEvent, render, screen } from '@testing-library/react-native';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZones';
import { IosDateField } from '../IosDateField';

/** Returns the native view under the library's own JavaScript. Its dates are in milliseconds. */
function renderPicker(props) {
  const onChange = jest.fn();
  render(
    <IosDateField mode="date" label="When" value="2026-04-20" onChange={onChange} {...props} />,
  );
  return { picker: screen.getByLabelText('When'), onChange };
}

function pickLocalTime(picker, localTime) {
  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse(localTime) } });
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('shows the local day', () => {
    const { picker } = renderPicker({ value: '2026-04-20' });

    expect(new Date(picker.props.date).toDateString()).toBe('Mon Apr 20 2026');
  });

  test.each(['00:01', '23:59'])('reports the local day of a pick at %s', time => {
    const { picker, onChange } = renderPicker();

    pickLocalTime(picker, `2026-04-18T${time}`);

    expect(onChange.mock.calls).toEqual([['2026-04-18']]);
  });

  test('shows a time that a DST change skips', () => {
    const { picker } = renderPicker({ mode: 'time', value: '02:30' });

    expect(new Date(picker.props.date).toTimeString()).toMatch(/^02:30/);
  });

  test('reports the local time', () => {
    const { picker, onChange } = renderPicker({ mode: 'time', value: '07:00' });

    pickLocalTime(picker, '2000-01-01T18:05');

    expect(onChange.mock.calls).toEqual([['18:05']]);
  });
});

test('allows the whole of maximumDate', () => {
  const { picker } = renderPicker({ maximumDate: '2026-04-20' });

  expect(picker.props.maximumDate).toBe(Date.parse('2026-04-20T23:59'));
});

test('keeps its minimum at UTC, where the earliest midnight is timestamp 0', () => {
  setTimeZone('UTC');

  const { picker } = renderPicker();

  expect(picker.props.minimumDate).toBe(Date.parse('1970-01-01T00:01Z'));
});

test('closing the popover reports nothing', () => {
  const { picker, onChange } = renderPicker();

  fireEvent(picker, 'pickerDismiss');

  expect(onChange).not.toHaveBeenCalled();
});
