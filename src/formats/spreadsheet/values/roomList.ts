import { DEFAULT_ROOMS } from '../../../domain/room';
import { fold } from '../../../domain/text';
import { wordKey } from './words';

const USUAL_ROOMS = new Map(DEFAULT_ROOMS.map(name => [wordKey(name), name]));
const QUOTED_OR_BARE = /"((?:[^"]|"")+)"(?=\s*(?:[,;\n]|$))|(?=[^,;\s])(?:\([^();\n]*\)|[^,;\n])+/g;

/** "Kitchen & Attic" is two rooms, but "Bed and breakfast wing" is one. */
function bareRooms(text: string): string[] {
  const usual = text
    .split(/[/&+|]|\band\b/i)
    .filter(Boolean)
    .map(part => USUAL_ROOMS.get(wordKey(part)));
  const areAllUsual = usual.every(name => name !== undefined);
  return areAllUsual && usual.length > 0 ? usual : [text.trim().replace(/\s+/g, ' ')];
}

/**
 * Semicolons, line breaks and commas outside parentheses part the names. One in quotation marks is
 * taken as it is.
 */
export function splitRooms(text: string): string[] {
  const names = [...text.matchAll(QUOTED_OR_BARE)].flatMap(([bare, quoted]) =>
    quoted ? quoted.replace(/""/g, '"').trim() : bareRooms(bare),
  );
  return [...new Map(names.map(name => [fold(name), name])).values()].filter(Boolean);
}

export function joinRooms(names: string[]): string {
  const readsBack = (name: string) => !name.includes('"') && splitRooms(name)[0] === name;
  return names.map(name => (readsBack(name) ? name : `"${name.replace(/"/g, '""')}"`)).join('; ');
}
