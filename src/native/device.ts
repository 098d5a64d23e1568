import { AppState, Linking, Platform } from 'react-native';
import * as Localize from 'react-native-localize';
import type { Locale } from '../domain/locale';
import type { Device } from '../ports/device';
import { randomUUID } from './crypto';
import { dialString } from './dialString';

const ANDROID_12 = 31;

function readRegion(): Omit<Locale, 'timeZone'> {
  return {
    languageTag: Localize.getLocales()[0]?.languageTag ?? 'en-US',
    country: Localize.getCountry(),
    currency: Localize.getCurrencies()[0] ?? 'USD',
    decimalSeparator: Localize.getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: Localize.uses24HourClock(),
  };
}

export function phoneDevice(): Device {
  // Each read blocks on native code, and the user has to leave the app to change the region.
  let region: ReturnType<typeof readRegion> | undefined;
  AppState.addEventListener('change', () => void (region = undefined));

  return {
    now: () => Date.now(),
    newId: randomUUID,
    locale: () => ({ ...(region ??= readRegion()), timeZone: Localize.getTimeZone() }),
    onActiveChange(listener) {
      const changes = AppState.addEventListener('change', state => listener(state === 'active'));
      return () => changes.remove();
    },
    async call(phoneNumber) {
      await Linking.openURL(`tel:${dialString(phoneNumber)}`);
    },
    openAppSettings: () => Linking.openSettings(),
    pausesUnusedApps: Platform.OS === 'android' && Platform.Version >= ANDROID_12,
  };
}
