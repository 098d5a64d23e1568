import { chunks } from '../../../domain/collections';
import { pacer, type Job } from '../../../domain/progress';
import { joined } from '../../../domain/text';
import {
  say,
  type Block,
  type Paragraph,
  type ReportDocument,
  type Section,
  type Table,
} from '../document';
import { COLORS, SPACE } from '../look';
import { BoxMaker, type Box } from './boxes';
import { PageFlow, type Page } from './PageFlow';
import { UNPRINTABLE_MARK, type Typesetter } from './Typesetter';

const ROWS_PER_STEP = 50;
const COVER_BAR_HEIGHT = 6;
const UNPRINTABLE_NOTE = say(
  `${UNPRINTABLE_MARK} marks a character that this report cannot print. The app holds the original text.`,
  'small',
);

class Layout {
  private readonly boxes: BoxMaker;
  private readonly header: Box;
  private readonly footerBottom: number;
  private readonly pace: () => Promise<void>;
  private readonly rowCount: number;
  private rowsDone = 0;

  constructor(
    private readonly document: ReportDocument,
    private readonly typesetter: Typesetter,
    private readonly job: Job,
  ) {
    this.boxes = new BoxMaker(typesetter, document.paper.width - 2 * SPACE.sideMargin);
    this.header = this.boxes.margin(document.header, 'header');
    this.footerBottom = document.paper.height - SPACE.endMargin;
    this.pace = pacer(job);
    this.rowCount = document.sections
      .flatMap(section => section.tables)
      .reduce((sum, table) => sum + table.rows.length, 0);
  }

  async pages(): Promise<Page[]> {
    const { cover, sections } = this.document;
    // The cover names pages that are not laid out yet, so a draft of the same size holds its place.
    const flow = await this.startWith(cover(() => 0));
    if (flow.pages.length === 1 && this.rowCount > 0) flow.turnPage();

    const firstPages = new Map<Section, number>();
    for (const section of sections) {
      for (const [index, table] of section.tables.entries()) {
        const page = await this.addTable(flow, table, section, index === 0);
        if (index === 0) firstPages.set(section, page);
      }
    }
    flow.replaceStart(await this.startWith(cover(section => firstPages.get(section) ?? 0)));
    return this.withMargins(flow.pages);
  }

  private async startWith(cover: Block[]): Promise<PageFlow> {
    const flow = new PageFlow(
      SPACE.endMargin + this.header.height + SPACE.beforeBlock,
      this.footerBottom - this.footer(1, 1, [UNPRINTABLE_NOTE]).height - SPACE.afterHeading,
    );
    flow.bookmark({ title: 'Summary' });
    for (const block of cover) {
      if ('rows' in block) {
        await this.addTable(flow, block);
      } else {
        const box = this.boxes.passage(block);
        flow.makeRoom(SPACE.beforeBlock, box.height);
        flow.place(box);
      }
    }
    return flow;
  }

  /** Keeps the headings with the first row, and gives the number of the page that they are on. */
  private async addTable(flow: PageFlow, table: Table, section?: Section, opensSection = false) {
    const slots = this.boxes.slots(table.columns);
    const head = this.boxes.tableHead(table.columns);
    const opened = opensSection ? section : undefined;
    const opening = [
      this.heading(say(opened?.title, 'section'), say(opened?.intro, 'neutral')),
      this.heading(say(table.title, 'heading')),
      head,
    ];
    const firstRow = this.boxes.row(table.rows[0] ?? { cells: [] }, slots);
    flow.makeRoom(
      opened ? SPACE.beforeSection : SPACE.beforeBlock,
      opening.reduce((sum, box) => sum + box.height, PageFlow.firstPartOf(firstRow)),
    );
    const firstPage = flow.pages.length;
    if (opened) flow.bookmark({ title: opened.title });
    if (section && table.title) flow.bookmark({ title: table.title, nested: true });
    opening.forEach(box => flow.place(box));

    const name = joined([section?.title, table.title], ': ');
    const repeated = [this.heading(say(name && `${name} (continued)`, 'heading')), head];
    for (const rows of chunks(table.rows, ROWS_PER_STEP)) {
      for (const row of rows) flow.placeRow(this.boxes.row(row, slots), repeated);
      if (section) this.job.onProgress((this.rowsDone += rows.length) / this.rowCount);
      await this.pace();
    }
    return firstPage;
  }

  private heading(...paragraphs: Paragraph[]): Box {
    const { marks, height } = this.boxes.passage({ paragraphs });
    return { marks, height: height && height + SPACE.afterHeading };
  }

  private footer(page: number, pages: number, notes: Paragraph[]): Box {
    const { left, right } = this.document.footer(page, pages);
    return this.boxes.margin({ left: [...left, ...notes], right }, 'footer');
  }

  private withMargins(pages: Page[]): Page[] {
    const notes = this.typesetter.unprintable.size > 0 ? [UNPRINTABLE_NOTE] : [];
    const bar = this.boxes.bar(COVER_BAR_HEIGHT, COLORS.accent);
    pages.forEach(({ boxes }, index) => {
      const footer = this.footer(index + 1, pages.length, notes);
      boxes.unshift({ box: index === 0 ? bar : this.header, top: SPACE.endMargin });
      boxes.push({ box: footer, top: this.footerBottom - footer.height });
    });
    return pages;
  }
}

/**
 * Places every line of the document. Nothing is drawn yet, so the count of pages is known before
 * the first is written, and none has to be held back for its "page x of y".
 */
export function layOut(
  document: ReportDocument,
  typesetter: Typesetter,
  job: Job,
): Promise<Page[]> {
  return new Layout(document, typesetter, job).pages();
}
