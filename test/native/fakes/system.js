import { randomBytes } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';
import { dayOf, instantAt, timeOf, timestampAt } from '../../../src/domain/clock';
import { isIos, phone } from './phone';

/** What a native picker reports once the user has seen `instant` as it reads in `timeZone`. */
export function answerTo(mode, instant, timeZone) {
  const start = timestampAt(instant, timeZone);
  const shown = { date: dayOf(start), time: timeOf(start) };
  const answer = phone.answerDialog(shown[mode]);
  if (!answer) return { action: 'dismissedAction' };
  const { date, time } = { ...shown, [mode]: answer };
  const [hour, minute] = time.split(':').map(Number);
  return {
    action: `${mode}SetAction`,
    timestamp: instantAt(date, hour, timeZone) + minute * 60_000,
  };
}

const dialog = mode => ({
  open: async ({ value, timeZoneName = phone.timeZone }) => answerTo(mode, value, timeZoneName),
});

const androidModules = {
  ToastAndroid: {
    getConstants: () => ({ SHORT: 0, LONG: 1, TOP: 49, BOTTOM: 81, CENTER: 17 }),
    showWithGravityAndOffset: (message, duration) =>
      phone.toasts.push({ message, isLong: duration === 1 }),
  },
  RNCDatePicker: dialog('date'),
  RNCTimePicker: dialog('time'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

export const systemModules = {
  ...(!isIos && androidModules),
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: phone.region.languageTag }]),
    getCountry: () => phone.region.country,
    getCurrencies: () => [phone.region.currency],
    getNumberFormatSettings: () => ({ decimalSeparator: phone.region.decimalSeparator }),
    getTimeZone: () => phone.timeZone,
    uses24HourClock: () => phone.region.country !== 'US',
  },
  RNPermissions: { request: jest.fn(async () => phone.cameraPermission) },
};

const constants = {
  ...NativeModules.PlatformConstants.getConstants(),
  Version: 35,
  osVersion: '18.0',
};
NativeModules.PlatformConstants.getConstants = () => constants;

// React Native's preset leaves out the commands that draw Android's ripple.
require('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate() {},
  setPressed() {},
};

// The preset also replaces AppState with one that never reports anything.
const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export const setAppState = state => appStateListeners.forEach(listener => listener(state));
