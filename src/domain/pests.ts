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

const LISTED = new Map(PESTS.map(pest => [fold(pest), pest]));

/** Gives a listed pest its listed spelling, and keeps any other as typed. */
export function pestNamed(text: string): string {
  return LISTED.get(fold(text)) ?? text;
}
