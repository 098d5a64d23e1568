import { cached } from '../../../domain/memoize';
import type { TextStyle } from '../look';
import type { Weight } from './fontFiles';
import type { FontSet, Run } from './FontSet';

/** Runs side by side. As in a run, `width` is for a size of one point. */
export interface Line {
  runs: Run[];
  width: number;
  hasUnprintable?: boolean;
}

/** Printed in place of a character that no bundled font has. */
export const UNPRINTABLE_MARK = '\ufffd';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Soft hyphens, zero-width spaces, direction marks and variation selectors have no shape.
const SHAPELESS =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const JOINER = '\u200d';
// A word takes its spaces with it. Chinese and Japanese break after any character and its punctuation.
const WORD = /[\u3040-\u9fff][、。，．！？：；）」』]* *|[^ \u3040-\u9fff]+ *| +/g;
// What a reader sees as one character: a flag, a joined emoji, or a letter with its accents.
// Hermes has no Intl.Segmenter.
const CLUSTER =
  /\p{RI}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*/gu;

function append(line: Line, { runs, width, hasUnprintable }: Line): Line {
  for (const run of runs) {
    const last = line.runs[line.runs.length - 1];
    if (last?.face === run.face) {
      last.text += run.text;
      last.width += run.width;
    } else {
      // `push` would reserve room for many runs in each of thousands of lines that have one.
      line.runs = line.runs.concat({ text: run.text, face: run.face, width: run.width });
    }
  }
  line.width += width;
  if (hasUnprintable) line.hasUnprintable = true;
  return line;
}

const emptyLine = (): Line => ({ runs: [], width: 0 });

/**
 * Breaks text into lines and each line into runs of one font. pdfkit's own wrapping knows only one
 * font at a time, and would measure every line again to draw it.
 */
export class Typesetter {
  /** The words in which a character had to be marked. */
  readonly unprintable = new Set<string>();
  // A log repeats its names, products and phrases, so most text is set only once.
  private readonly paragraphs = new Map<TextStyle, Map<number, Map<string, Line[]>>>();
  private readonly words = { regular: new Map<string, Line>(), bold: new Map<string, Line>() };
  private readonly clusters = { regular: new Map<string, Line>(), bold: new Map<string, Line>() };

  constructor(private readonly fonts: FontSet) {}

  /** `width` is in points. Spaces are kept as typed. */
  wrap(text: string, style: TextStyle, width: number): Line[] {
    const byWidth = cached(this.paragraphs, style, () => new Map<number, Map<string, Line[]>>());
    const byText = cached(byWidth, width, () => new Map<string, Line[]>());
    return cached(byText, text, () =>
      text
        .normalize('NFC')
        .replace(SHAPELESS, '')
        .replace(/\t/g, ' ')
        .split(LINE_BREAK)
        .flatMap(part => this.fill(part, style.weight, width / style.size)),
    );
  }

  private fill(text: string, weight: Weight, room: number): Line[] {
    const spaceWidth = this.word(' ', weight).width;
    let line = emptyLine();
    const lines = [line];
    for (const characters of text.match(WORD) ?? []) {
      const word = this.word(characters, weight);
      // The space after a word may hang over the edge.
      const limit = characters.endsWith(' ') ? room + spaceWidth : room;
      const isTooLong = word.width > limit;
      for (const piece of isTooLong ? this.clustersOf(characters, weight) : [word]) {
        const overflows = line.width + piece.width > (isTooLong ? room : limit);
        if (overflows && line.width > 0) lines.push((line = emptyLine()));
        append(line, piece);
      }
    }
    return lines;
  }

  private word(text: string, weight: Weight): Line {
    return cached(this.words[weight], text, () => {
      const word = this.clustersOf(text, weight).reduce(append, emptyLine());
      if (word.hasUnprintable) this.unprintable.add(text.trim());
      return word;
    });
  }

  private clustersOf(text: string, weight: Weight): Line[] {
    return (text.match(CLUSTER) ?? []).map(cluster =>
      cached(this.clusters[weight], cluster, () => this.cluster(cluster, weight)),
    );
  }

  private cluster(text: string, weight: Weight): Line {
    if (text === JOINER) return emptyLine();
    const run = this.fonts.measure(text, weight);
    if (run) return { runs: [run], width: run.width };
    const parts = [...text];
    if (parts.length === 1) {
      return { ...this.cluster(UNPRINTABLE_MARK, weight), hasUnprintable: true };
    }
    return parts.map(part => this.cluster(part, weight)).reduce(append, emptyLine());
  }
}
