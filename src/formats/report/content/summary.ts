import { daysBetween } from '../../../domain/day';
import { KINDS, type LogRecord } from '../../../domain/records';
import { CONTRACT_KINDS, CONTRACT_REMEDIES } from '../../../domain/records/contract';
import { hasPeriod } from '../../../domain/report/options';
import type { Report } from '../../../domain/report/report';
import { latestByPest, totalCosts } from '../../../domain/report/summary';
import { namesTermites, type Gap, type TermiteCover } from '../../../domain/report/termiteCover';
import { counted, joined } from '../../../domain/text';
import { say, type Column, type Paragraph, type Row, type Table } from '../document';
import type { Voice } from './voice';

const LABEL_COLUMN = { width: 124 };
export const FACT_COLUMNS: Column[] = [LABEL_COLUMN, {}];

export const fact = (label: string, ...value: Paragraph[]): Row => ({
  cells: [[say(label, 'strong')], value],
});

const TRANSFER = { yes: 'Transferable', no: 'Not transferable' };

function coverNow({ inForce, endedOn, startsOn, terms }: TermiteCover, { format }: Voice) {
  if (terms === 0) return [say('None recorded')];
  const next = say(startsOn && `The next term starts on ${format.day(startsOn)}.`, 'small');
  if (inForce.length === 0) {
    const last = endedOn && `The last term ended on ${format.day(endedOn)}.`;
    return [say('None in force', 'danger'), say(last, 'small'), next];
  }
  const contracts = inForce.flatMap(({ kind, company, expiryDate, remedy, transferable }) => [
    say(`${CONTRACT_KINDS[kind]} with ${company}, through ${format.day(expiryDate)}`, 'good'),
    say(
      joined([remedy && CONTRACT_REMEDIES[remedy], transferable && TRANSFER[transferable]]),
      'small',
    ),
  ]);
  return [...contracts, next];
}

function describeGap({ from, to, isCertain }: Gap, { format }: Voice): Paragraph {
  const days = counted(daysBetween(from, to) + 1, 'day');
  const span = `${format.day(from)} to ${format.day(to)} (${days})`;
  return say(isCertain ? span : `Possibly ${span}: a later contract has no start date`, 'warning');
}

function termiteFacts({ termiteCover: cover, options }: Report, voice: Voice): Row[] {
  if (options.pests.length > 0 && !options.pests.some(namesTermites)) return [];
  const basis = say(
    hasPeriod(options) && 'From all termite contracts, whatever the period.',
    'small',
  );
  const now = fact('Termite cover now', ...coverNow(cover, voice), basis);
  if (cover.terms < 2) return [now];
  const gaps = cover.gaps.map(gap => describeGap(gap, voice));
  const none = say(gaps.length === 0 && `None between the ${cover.terms} recorded terms`);
  return [now, fact('Gaps in termite cover', ...gaps, none, basis)];
}

function costFacts({ records }: Report, { format }: Voice): Row[] {
  const totals = totalCosts(records).map(total => say(format.money(total)));
  const note = say('Of the records in this report. Planned treatments are not counted.', 'small');
  return totals.length > 0 ? [fact('Total cost', ...totals, note)] : [];
}

function pestTable({ records, options }: Report, { format }: Voice): Table {
  const latest = (record: LogRecord | undefined) => {
    if (!record)
      return [say(hasPeriod(options) ? 'None in this period' : 'None recorded', 'neutral')];
    const detail = record.type !== 'sighting' && KINDS[record.type].summary(record);
    return [say(format.day(record.date)), say(detail, 'small')];
  };
  return {
    title: hasPeriod(options) ? 'By pest, in this period' : 'By pest',
    columns: [
      { title: 'Pest', ...LABEL_COLUMN },
      { title: 'Last treatment' },
      { title: 'Last inspection' },
      { title: 'Last sighting', width: 88 },
    ],
    rows: latestByPest(records).map(({ pest, treatment, inspection, sighting }) => ({
      cells: [[say(pest, 'strong')], latest(treatment), latest(inspection), latest(sighting)],
    })),
  };
}

export function summaryTables(report: Report, voice: Voice): Table[] {
  const facts = [...termiteFacts(report, voice), ...costFacts(report, voice)];
  const tables = [
    { title: 'Summary', columns: FACT_COLUMNS, rows: facts },
    pestTable(report, voice),
  ];
  return tables.filter(table => table.rows.length > 0);
}
