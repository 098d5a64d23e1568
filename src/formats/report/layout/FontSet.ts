import { create, type Font } from 'fontkit';
import type { Fonts } from '../../../ports/fonts';
import { FALLBACK_FONTS, TEXT_FONTS, type FontFile, type Weight } from './fontFiles';

export interface Face {
  name: string;
  bytes: Uint8Array;
  font: Font;
}

/** Text that one font draws. `width` is for a size of one point. */
export interface Run {
  text: string;
  face: Face;
  width: number;
}

const ASCII = /^[\n -~]*$/;

const has = ({ font }: Face, text: string) =>
  [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** The fonts of one report. The large ones are read only for text that needs them. */
export class FontSet {
  private readonly faces = new Map<FontFile, Face>();

  private constructor(private readonly fonts: Fonts) {}

  static async for(texts: string[], fonts: Fonts): Promise<FontSet> {
    const set = new FontSet(fonts);
    for (const file of Object.values(TEXT_FONTS)) await set.load(file);
    const unusual = texts.filter(text => !ASCII.test(text)).join('\n');
    const characters = [...new Set(unusual.normalize('NFC').replace(/[\n -~]+/g, ''))];
    for (const file of Object.values(FALLBACK_FONTS)) {
      const isNeeded = (character: string) =>
        file.range.test(character) && !set.faceFor(character, 'regular');
      if (characters.some(isNeeded)) await set.load(file);
    }
    return set;
  }

  /** Undefined if no font has all of `text`. */
  measure(text: string, weight: Weight): Run | undefined {
    const face = this.faceFor(text, weight);
    return (
      face && { text, face, width: face.font.layout(text).advanceWidth / face.font.unitsPerEm }
    );
  }

  private faceFor(text: string, weight: Weight): Face | undefined {
    return [TEXT_FONTS[weight], ...Object.values(FALLBACK_FONTS)]
      .map(file => this.faces.get(file))
      .find(face => face && has(face, text));
  }

  private async load(file: FontFile): Promise<void> {
    const bytes = await this.fonts.read(file.fileName);
    this.faces.set(file, { name: file.fileName, bytes, font: create(bytes) as Font });
  }
}
