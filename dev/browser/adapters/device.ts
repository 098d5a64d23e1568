import { reaction } from 'mobx';
import { dayOf, timestampAt } from '../../../src/domain/clock';
import type { Locale } from '../../../src/domain/locale';
import type { Device } from '../../../src/ports/device';
import { controls } from '../controls';

// Browsers do not tell a region's currency. These are enough to try the app's defaults.
const CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  IT: 'EUR',
  JP: 'JPY',
  NZ: 'NZD',
};

function readLocale(): Locale {
  const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const country = new Intl.Locale(clock.locale).maximize().region ?? 'US';
  return {
    languageTag: clock.locale,
    country,
    currency: CURRENCIES[country] ?? 'USD',
    decimalSeparator: (1.5).toLocaleString().includes(',') ? ',' : '.',
    timeZone: clock.timeZone,
    uses24HourClock: !clock.hour12,
  };
}

let locale = readLocale();

export const browserDevice: Device = {
  now() {
    if (!controls.today) return Date.now();
    const realDay = dayOf(timestampAt(Date.now(), locale.timeZone));
    return Date.now() + Date.parse(controls.today) - Date.parse(realDay);
  },
  newId: () => crypto.randomUUID(),
  locale: () => locale,
  onActiveChange(listener) {
    const report = () => {
      locale = readLocale();
      listener(document.visibilityState === 'visible');
    };
    document.addEventListener('visibilitychange', report);
    // On a phone these change in the system settings, and the app then returns to the front.
    const stopReacting = reaction(() => [controls.today, controls.allowsNotifications], report);
    return () => {
      document.removeEventListener('visibilitychange', report);
      stopReacting();
    };
  },
  call: async phoneNumber => void window.open(`tel:${encodeURIComponent(phoneNumber)}`, '_self'),
  // Stands for a user who allows everything there.
  async openAppSettings() {
    Object.assign(controls, { allowsCamera: true, allowsGallery: true, pausesUnusedApps: false });
  },
  get pausesUnusedApps() {
    return controls.pausesUnusedApps;
  },
};
