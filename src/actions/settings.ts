import { writeSettings } from '../db/settings';
import type { Settings } from '../domain/settings';
import type { Context } from './context';

export function changeSettings({ storage }: Context, settings: Partial<Settings>): Promise<void> {
  return storage.write(tx => writeSettings(tx, settings));
}
