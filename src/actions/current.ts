import type { Db } from '../db/schema';
import { storedSettings } from '../db/settings';
import { dayOf, timestampAt, type Timestamp } from '../domain/clock';
import type { Day } from '../domain/day';
import type { FormContext } from '../domain/fields';
import { defaultSettings, type Settings } from '../domain/settings';
import type { Device } from '../ports/device';

export function currentTime(device: Device): Timestamp {
  return timestampAt(device.now(), device.locale().timeZone);
}

export const currentDay = (device: Device): Day => dayOf(currentTime(device));

export function currentFormContext(device: Device): FormContext {
  return { today: currentDay(device), decimalSeparator: device.locale().decimalSeparator };
}

export async function currentSettings(db: Db, device: Device): Promise<Settings> {
  return { ...defaultSettings(device.locale()), ...(await storedSettings(db)) };
}
