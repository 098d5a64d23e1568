import { createContext } from '../../src/actions/context';
import { currentDay } from '../../src/actions/current';
import { changeSettings } from '../../src/actions/settings';
import type { Services } from '../../src/ports/platform';
import { generateDataset, propertiesFor } from '../sampleData/generate';
import { insertDataset } from '../sampleData/insertDataset';
import { sampleStory } from '../sampleData/story';
import { drawnPhotos } from './drawnPhotos';

/**
 * Reloads with `?sample=story`, or with a number of generated records. `&seed=N` fixes those, and
 * `&properties=N` says how many properties share them.
 */
export function requestSample(sample: 'story' | number): void {
  location.search = `sample=${sample}`;
}

/** Adds the data that the address asks for, before the app opens the database. */
export async function loadRequestedSample(services: Services): Promise<void> {
  const query = new URLSearchParams(location.search);
  const sample = query.get('sample');
  if (!sample) return;
  history.replaceState(null, '', location.pathname);

  const context = createContext({ ...services, photos: drawnPhotos(services.files) });
  await context.storage.open();
  const records = Number(sample);
  const seed = Number(query.get('seed') ?? Date.now());
  const properties = Number(query.get('properties') ?? propertiesFor(records));
  const today = currentDay(context.device);
  const dataset = records
    ? generateDataset({ records, properties, seed, today })
    : await sampleStory(context);
  await insertDataset(context, dataset);
  // The samples are past the free limits.
  await changeSettings(context, { disclaimerAccepted: true, isPremium: true });
  await context.alerts.settled();
  await context.storage.close();
}
