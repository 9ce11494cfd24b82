import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateField } from '../AndroidDateField';

const mockOpenDialog = jest.fn();

// Jest resolves iOS files. These mocks run the library's Android code over a fake native dialog.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => {
  const dialog = { open: options => mockOpenDialog(options) };
  return { date: dialog, time: dialog };
});

function renderField(props) {
  const onChange = jest.fn();
  render(
    <AndroidDateField mode="date" label="When" value="2026-04-20" onChange={onChange} {...props} />,
  );
  return onChange;
}

async function openDialog(result) {
  mockOpenDialog.mockResolvedValue(result);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'When' })));
}

beforeEach(() => mockOpenDialog.mockReset());

test.each([
  ['date', '2026-04-20', '20 Apr 2026'],
  ['time', '18:05', '18:05'],
])('shows and announces the %s', (mode, value, expectedText) => {
  renderField({ mode, value });

  expect(screen.getByRole('button', { value: { text: expectedText } })).toHaveTextContent(
    expectedText,
  );
});

test('opens no dialog until it is pressed', () => {
  renderField();

  expect(mockOpenDialog).not.toHaveBeenCalled();
});

test('opens the dialog on the value, between the earliest date and maximumDate', async () => {
  renderField({ maximumDate: '2026-04-22' });

  await openDialog({ action: 'dismissedAction' });

  expect(mockOpenDialog.mock.lastCall[0]).toMatchObject({
    value: Date.parse('2026-04-20T12:00'),
    minimumDate: new Date('1970-01-01T00:01'),
    maximumDate: new Date('2026-04-22T23:59'),
  });
});

test('reports the picked day', async () => {
  const onChange = renderField();

  await openDialog({ action: 'dateSetAction', timestamp: Date.parse('2026-04-18T12:00') });

  expect(onChange.mock.calls).toEqual([['2026-04-18']]);
});

test('reports the picked time', async () => {
  const onChange = renderField({ mode: 'time', value: '07:00' });

  await openDialog({ action: 'timeSetAction', timestamp: Date.parse('2000-01-01T18:05') });

  expect(onChange.mock.calls).toEqual([['18:05']]);
});

test('a cancelled dialog reports nothing', async () => {
  const onChange = renderField();

  await openDialog({ action: 'dismissedAction' });

  expect(onChange).not.toHaveBeenCalled();
});
