import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Context } from '../src/actions/context';
import { currentDay } from '../src/actions/current';
import { commitImport, pickSpreadsheet, previewImport } from '../src/actions/importSpreadsheet';
import { buildReport } from '../src/actions/report';
import { forEachRecordBatch } from '../src/db/records';
import { timeOf } from '../src/domain/clock';
import type { Day } from '../src/domain/day';
import { messageOf } from '../src/domain/errors';
import { byFileOrder, describeOrigin, type RowMessage } from '../src/domain/importing/incoming';
import type { NamedRecord } from '../src/domain/records';
import { statusOf } from '../src/domain/status';
import { joined } from '../src/domain/text';
import { emptyApp, pickingFile } from './node/emptyApp';

const USAGE = 'Usage: npm run -s try-import -- FILE [--pdf OUT]';
const job = { onProgress() {} };

interface Outcome {
  records: NamedRecord[];
  problems: RowMessage[];
}

const unreadable = (message: string): Outcome => ({
  records: [],
  problems: [{ sheet: '', line: 1, message }],
});

// npm runs scripts in the project's root, wherever the command was typed.
const typedPath = (file: string) => path.resolve(process.env.INIT_CWD ?? '.', file);

async function importFile(context: Context, file: string): Promise<Outcome> {
  const content = await fs.promises.readFile(file).catch(messageOf);
  if (typeof content === 'string') return unreadable(`The file cannot be opened. ${content}`);
  const picked = await pickSpreadsheet(pickingFile(context, path.basename(file), content), job);
  if (picked.status === 'cancelled') throw new Error('No file was picked.');
  if (picked.status === 'unreadable') return unreadable(picked.message);

  const preview = await previewImport(context, picked.file, picked.choices, job);
  await commitImport(context, preview, job);
  for (const { message, text, ...origin } of preview.leftOut) {
    console.error(
      joined([`Left out. ${describeOrigin(origin)}: ${message}`, text && `(${text})`], ' '),
    );
  }

  const stored = new Map<string, NamedRecord>();
  await forEachRecordBatch(context.storage.db, {}, batch => {
    for (const record of batch) stored.set(record.id, record);
  });
  return {
    records: preview.records.flatMap(({ id }) => stored.get(id) ?? []),
    problems: [...preview.problems, ...preview.changes].sort(byFileOrder(picked.file.tables)),
  };
}

function toJson({ records, problems }: Outcome, today: Day) {
  const whenAndWhere = ({ date, propertyName, roomNames, pestType }: NamedRecord) => ({
    date,
    property: propertyName,
    rooms: roomNames,
    pestType,
  });
  return {
    treatments: records
      .filter(record => record.type === 'treatment')
      .map(treatment => ({
        ...whenAndWhere(treatment),
        products: treatment.products,
        costCents: treatment.cost?.cents ?? null,
        nextDueDate: treatment.nextDueDate,
        status: statusOf(treatment, today),
        notes: treatment.notes,
      })),
    sightings: records
      .filter(record => record.type === 'sighting')
      .map(sighting => ({
        ...whenAndWhere(sighting),
        time: timeOf(sighting.seenAt) || null,
        count: sighting.count,
        evidence: sighting.evidence,
        notes: sighting.note,
      })),
    problems: problems.map(({ sheet, line, message }) => ({
      line,
      message: sheet ? `Sheet “${sheet}”: ${message}` : message,
    })),
  };
}

async function writeReport(context: Context, { records: [first] }: Outcome, to: string) {
  if (!first) throw new Error('No PDF was written, because nothing was imported.');
  const report = await buildReport(context, { propertyId: first.propertyId }, job);
  if (report.status !== 'built') throw new Error(`No PDF was written: ${report.status}.`);
  fs.writeFileSync(to, await context.files.readBytes(report.file.path));
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { pdf: { type: 'string' } },
  });
  const [file, extra] = positionals;
  if (!file || extra) throw new Error(USAGE);
  const context = await emptyApp();
  const outcome = await importFile(context, typedPath(file));
  console.log(JSON.stringify(toJson(outcome, currentDay(context.device)), null, 2));
  if (values.pdf) await writeReport(context, outcome, typedPath(values.pdf));
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
