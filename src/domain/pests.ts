import { fold } from './text';

export const TERMITES = 'Termites';

export const PESTS = [
  'Ants',
  TERMITES,
  'Cockroaches',
  'Bed bugs',
  'Mice',
  'Rats',
  'Spiders',
  'Fleas',
  'Ticks',
  'Mosquitoes',
  'Wasps',
  'Flies',
  'Carpenter ants',
  'Carpenter bees',
  'Wood-boring beetles',
  'General pests',
];

const spellingOf = (name: string) => fold(name).replace(/[\s-]|s$/g, '');

const LISTED = new Map([
  ...PESTS.map(pest => [spellingOf(pest), pest] as const),
  ...Object.entries({
    cockroach: 'Cockroaches',
    mosquito: 'Mosquitoes',
    mouse: 'Mice',
    fly: 'Flies',
  }),
]);

/** Gives "termite" or "bedbugs" its listed spelling, and keeps an unlisted pest as typed. */
export function pestNamed(text: string): string {
  return LISTED.get(spellingOf(text)) ?? text;
}
