import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Modal } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DatePicker } from '../../src/native/DatePicker';
import { SheetHost } from '../../src/ui/sheets/SheetHost';
import { ThemeProvider } from '../../src/ui/ThemeProvider';
import { iosTest, isIos, phone } from './fakes/phone';
import { answerTo } from './fakes/system';
import { pause } from './pause';

const onChange = jest.fn();
const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

function show(props, scheme) {
  const field = { mode: 'date', label: 'When', value: '', valueText: 'Not set', onChange };
  const picker = createElement(DatePicker, { ...field, startAt: '2027-03-27', ...props });
  const themed = createElement(ThemeProvider, { scheme }, createElement(SheetHost, {}, picker));
  render(createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, themed));
}

/** `answer` is given what the picker shows, and gives what the user sets. Null is a cancel. */
async function choose(mode, answer) {
  phone.answerDialog = answer;
  await press('When');
  if (!isIos) return;

  const { date: instant, timeZoneName = phone.timeZone } = wheels().props;
  const { timestamp } = answerTo(mode, instant, timeZoneName);
  if (timestamp && timestamp !== instant)
    fireEvent(wheels(), 'change', { nativeEvent: { timestamp } });
  await pause();
  await press(timestamp ? 'Done' : 'Close');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', timeZone => {
  test.each([
    ['date', '2026-12-31', '2027-01-02'],
    ['date', '2027-03-14', '2027-04-04'],
    ['time', '00:05', '23:59'],
  ])('a %s of %s is shown as such, and %s comes back as chosen', async (mode, value, chosen) => {
    phone.timeZone = timeZone;
    const answer = jest.fn(() => chosen);
    show({ mode, value });
    await choose(mode, answer);
    expect(answer).toHaveBeenCalledWith(value);
    expect(onChange.mock.calls).toEqual([[chosen]]);
  });
});

test('an empty field can take the day that the picker opened at', async () => {
  show();
  await choose('date', shown => shown);
  expect(onChange.mock.calls).toEqual([['2027-03-27']]);
});

test('a cancel changes nothing', async () => {
  show();
  await choose('date', () => null);
  expect(onChange).not.toHaveBeenCalled();
});

test('a screen reader is given the name and the value', () => {
  show({ value: '2027-01-02', valueText: 'Jan 2, 2027' });
  expect(screen.getByRole('button', { name: 'When' })).toHaveAccessibilityValue({
    text: 'Jan 2, 2027',
  });
});

iosTest('the wheels are dark in a dark app', async () => {
  show({}, 'dark');
  await press('When');
  expect(wheels().props.themeVariant).toBe('dark');
});
