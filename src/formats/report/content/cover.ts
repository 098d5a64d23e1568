import { APP_NAME, NON_GOVERNMENT_NOTICE } from '../../../domain/disclaimers';
import { describeProperty } from '../../../domain/property';
import { hasPeriod, isPartial, UNNAMED_PEST_RULE } from '../../../domain/report/options';
import type { Report } from '../../../domain/report/report';
import { counted, formatCount, joined } from '../../../domain/text';
import { say, type Passage, type ReportDocument, type Section, type Table } from '../document';
import { COLORS } from '../look';
import { fact, FACT_COLUMNS, summaryTables } from './summary';
import type { Voice } from './voice';

const ABOUT: Passage = {
  tint: COLORS.neutralTint,
  paragraphs: [
    say('This is the owner’s or occupant’s own record, not an inspection report.', 'strong'),
    say(NON_GOVERNMENT_NOTICE, 'neutral'),
  ],
};

/** An imported name or address can hold line breaks, which a heading has no room for. */
export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

function partialWarning({ options, records, recordsAtProperty }: Report): Passage {
  const limits = joined(
    [hasPeriod(options) && 'period', options.pests.length > 0 && 'pests'],
    ' and ',
  );
  const share = `${formatCount(records.length)} of the ${counted(recordsAtProperty, 'record')}`;
  return {
    tint: COLORS.warningTint,
    paragraphs: [
      say('This is a partial report.', 'warning'),
      say(`It is limited to the ${limits} below, and holds ${share} kept for this property.`),
    ],
  };
}

function describePeriod({ options: { from, to } }: Report, { format }: Voice): string {
  if (from && to) return `${format.day(from)} to ${format.day(to)}`;
  if (from) return `From ${format.day(from)}`;
  return to ? `Up to ${format.day(to)}` : 'All dates';
}

function scopeTable(report: Report, voice: Voice): Table {
  const { pests, withoutCosts } = report.options;
  const [first] = report.records;
  // Another reader may take 03/04 for another day.
  const dateKey =
    /^(dd|MM)\W/.test(voice.dateFormat) &&
    `Dates are written as ${voice.dateFormat.toUpperCase()}.`;
  const periodNote = hasPeriod(report.options)
    ? 'A contract is included if any of its term falls in this period.'
    : first && `The earliest record in this report is dated ${voice.format.day(first.date)}.`;
  return {
    columns: FACT_COLUMNS,
    rows: [
      fact(
        'Generated',
        say(`${voice.format.moment(report.generatedAt)}, with ${APP_NAME}`),
        say(dateKey, 'small'),
      ),
      fact('Period', say(describePeriod(report, voice)), say(periodNote, 'small')),
      pests.length > 0
        ? fact('Pests', say(`Only ${pests.join(', ')}`), say(UNNAMED_PEST_RULE, 'small'))
        : fact('Pests', say('All pests')),
      ...(withoutCosts ? [fact('Costs', say('Left out of this report'))] : []),
    ],
  };
}

function contentsTable(sections: Section[], pageOf: (section: Section) => number): Table {
  const cells = sections.map(section =>
    section.tables.length > 0
      ? [say(section.holds), say(`From page ${pageOf(section)}`, 'small')]
      : [say('None', 'neutral')],
  );
  return {
    title: 'In this report',
    columns: sections.map(({ title }) => ({ title })),
    rows: [{ cells }],
  };
}

export function coverOf(
  report: Report,
  kind: string,
  sections: Section[],
  voice: Voice,
): ReportDocument['cover'] {
  const { property } = report;
  const heading = [
    say(kind, 'section'),
    say(oneLine(property.name), 'title'),
    say(oneLine(describeProperty(property)), 'subtitle'),
  ];
  const opening = [
    { paragraphs: heading },
    ABOUT,
    ...(isPartial(report.options) ? [partialWarning(report)] : []),
    scopeTable(report, voice),
    ...summaryTables(report, voice),
  ];
  return pageOf => [...opening, contentsTable(sections, pageOf)];
}
