import { Linking, NativeModules } from 'react-native';
import { phoneDevice } from '../../src/native/device';
import { deviceSuite } from '../ports/device';
import { isIos, phone } from './fakes/phone';
import { setAppState } from './fakes/system';

deviceSuite(phoneDevice);

test('follows the time zone at once, without reading the region again', () => {
  const device = phoneDevice();
  device.locale();
  phone.timeZone = 'Pacific/Auckland';
  expect(device.locale().timeZone).toBe('Pacific/Auckland');
  expect(NativeModules.RNLocalize.getLocales).toHaveBeenCalledTimes(1);
});

test('reports leaving and returning, by when it knows a new region', () => {
  const device = phoneDevice();
  const seen = [];
  const stop = device.onActiveChange(active => seen.push([active, device.locale()]));
  setAppState('background');
  phone.region = { languageTag: 'de-DE', country: 'DE', currency: 'EUR', decimalSeparator: ',' };
  setAppState('active');
  stop();
  setAppState('background');
  expect(seen).toMatchObject([
    [false, { currency: 'USD' }],
    [true, { ...phone.region, uses24HourClock: true }],
  ]);
});

test.each([
  ['(202) 555-0199', 'tel:2025550199'],
  ['+1 202.555.0199 (office)', 'tel:+12025550199'],
  ['202-555-0199 ext. 12', 'tel:2025550199,12'],
  ['202-555-0199 X12', 'tel:2025550199,12'],
  ['1-800-555-BUGS', 'tel:18005552847'],
  ['202-555-0199 CELL', 'tel:2025550199'],
])('calls %s', async (written, url) => {
  await phoneDevice().call(written);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('only Android pauses unused apps, and both open their settings', async () => {
  const device = phoneDevice();
  expect(device.pausesUnusedApps).toBe(!isIos);
  await device.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
