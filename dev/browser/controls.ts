import { autorun, configure, observable, observableRef } from 'mobx';
import type { Day } from '../../src/domain/day';
import { NEW_QUEUE, type QueueState } from '../standIns/notificationQueue';

export const STORE_ANSWERS = [
  'succeeds',
  'refuses',
  'is cancelled',
  'is unavailable',
  'is slow',
] as const;

/** What a phone and its user would decide. The dev panel changes it, and it survives reloads. */
interface Controls extends QueueState {
  /** Empty for the real date. */
  today: Day;
  allowsCamera: boolean;
  allowsGallery: boolean;
  store: (typeof STORE_ANSWERS)[number];
  adFails: boolean;
  pausesUnusedApps: boolean;
}

const DEFAULTS: Controls = {
  ...NEW_QUEUE,
  today: '',
  allowsCamera: true,
  allowsGallery: true,
  store: 'succeeds',
  adFails: false,
  pausesUnusedApps: false,
};

const KEY = 'dev-controls';
const stored = JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<Controls>;

// The stand-ins, which also run in Node, assign to the controls as to any object.
configure({ enforceActions: 'never' });

export const controls: Controls = observable(
  { ...DEFAULTS, ...stored },
  { pendingAlerts: observableRef },
);

autorun(() => localStorage.setItem(KEY, JSON.stringify(controls)), {
  scheduler: run => queueMicrotask(run),
});
