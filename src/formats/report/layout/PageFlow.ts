import { SPACE } from '../look';
import type { Box } from './boxes';

export interface Bookmark {
  title: string;
  /** Goes under the last bookmark that is not nested. */
  nested?: boolean;
}

export interface Page {
  boxes: { box: Box; top: number }[];
  bookmarks: Bookmark[];
}

// A taller box is split where it falls, since moving it whole would leave a large hole.
const TALLEST_UNSPLIT = 200;
// Enough for a line of text and the rule under it, so that neither part of a split box is bare.
const SHORTEST_PART = 30;

/** Cuts between lines. The rest starts at the first mark that does not fit within `room`. */
function split({ marks, height }: Box, room: number): [Box, Box] {
  const cut = Math.min(room, height - SHORTEST_PART);
  const later = marks.filter(mark => mark.y + mark.height > cut);
  const shift = later.reduce((top, mark) => Math.min(top, mark.y), cut) - SPACE.cell;
  return [
    { marks: marks.filter(mark => mark.y + mark.height <= cut), height: cut },
    { marks: later.map(mark => ({ ...mark, y: mark.y - shift })), height: height - shift },
  ];
}

/** Stacks boxes between `top` and `bottom`, on as many pages as they need. */
export class PageFlow {
  readonly pages: Page[] = [];
  private page = this.addPage();
  private y: number;

  constructor(
    private readonly top: number,
    private readonly bottom: number,
  ) {
    this.y = top;
  }

  /** The least of `box` that may end a page. */
  static firstPartOf({ marks, height }: Box): number {
    const hasLargePhoto = marks.some(mark => mark.height > TALLEST_UNSPLIT / 2);
    return height <= TALLEST_UNSPLIT || hasLargePhoto ? height : 2 * SHORTEST_PART;
  }

  /** Leaves `gap`, or turns the page if the next `height` would not fit after it. */
  makeRoom(gap: number, height: number): void {
    if (this.y === this.top) return;
    if (this.y + gap + height > this.bottom) this.turnPage();
    else this.y += gap;
  }

  bookmark(bookmark: Bookmark): void {
    this.page.bookmarks.push(bookmark);
  }

  place(box: Box): void {
    this.page.boxes.push({ box, top: this.y });
    this.y += box.height;
  }

  /** Places a row of any height. Each page that it turns to starts with `repeated`. */
  placeRow(row: Box, repeated: Box[]): void {
    let rest = row;
    let mayBeSplit =
      this.y + row.height > this.bottom && this.y + PageFlow.firstPartOf(row) <= this.bottom;
    while (this.y + rest.height > this.bottom) {
      if (mayBeSplit) {
        const parts = split(rest, this.bottom - this.y);
        this.place(parts[0]);
        rest = parts[1];
      }
      this.turnPage();
      repeated.forEach(box => this.place(box));
      mayBeSplit = true;
    }
    this.place(rest);
  }

  /** `other` must have put boxes of the same sizes in the same places. */
  replaceStart(other: PageFlow): void {
    other.pages.forEach(({ boxes }, index) =>
      this.pages[index]?.boxes.splice(0, boxes.length, ...boxes),
    );
  }

  turnPage(): void {
    this.page = this.addPage();
    this.y = this.top;
  }

  private addPage(): Page {
    const page = { boxes: [], bookmarks: [] };
    this.pages.push(page);
    return page;
  }
}
