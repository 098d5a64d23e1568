import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { phoneToasts } from '../../src/native/toasts';
import { androidTest, iosTest, phone } from './fakes/phone';

androidTest("toasts are the system's own, and an error stays longer", () => {
  phoneToasts().show('Saved', 'done');
  phoneToasts().show('Storage is full.', 'error');
  expect(phone.toasts).toEqual([
    { message: 'Saved', isLong: false },
    { message: 'Storage is full.', isLong: true },
  ]);
});

iosTest('the app draws and announces its own toasts', () => {
  const toasts = phoneToasts();
  const host = createElement(toasts.Host);
  render(createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, host));
  act(() => toasts.show('Saved', 'done'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
