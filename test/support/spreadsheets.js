import Papa from 'papaparse';
import { exportCsv } from '../../src/actions/exportCsv';
import { commitImport, pickSpreadsheet, previewImport } from '../../src/actions/importSpreadsheet';

export const job = { onProgress() {} };

const REQUIRED = { Date: '2025-01-15', Property: 'Sample house', Room: 'Kitchen', Pest: 'Ants' };

/** A CSV file with a row for each object. Cells that every record needs are filled in. */
export const csvOf = (...rows) => {
  const filled = rows.map(row => ({ ...REQUIRED, ...row }));
  return Papa.unparse(filled, { columns: Object.keys(Object.assign({}, ...filled)) });
};

export function pick(app, content, name = 'log.csv') {
  app.phone.document = { name, content };
  return pickSpreadsheet(app, job);
}

/** `table` changes the choices for every table, and the other options those for the file. */
export async function previewOf(app, content, { name, table, ...changes } = {}) {
  const { file, choices, ...outcome } = await pick(app, content, name);
  expect(outcome).toEqual({ status: 'opened' });
  const tables = choices.tables.map(proposed => ({ ...proposed, ...table }));
  return previewImport(app, file, { ...choices, tables, ...changes }, job);
}

/** Previews `rows`, which must all be readable. */
export async function firstRecord(app, ...rows) {
  const { records, problems } = await previewOf(app, csvOf(...rows));
  expect(problems).toEqual([]);
  return records[0];
}

export async function importFile(app, content, options) {
  const preview = await previewOf(app, content, options);
  expect(await commitImport(app, preview, job)).toEqual({ status: 'saved' });
  return preview;
}

export async function exported(app, type, propertyId) {
  const { path } = await exportCsv(app, { type, propertyId }, job);
  const text = await app.files.readText(path);
  return { path, text, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

export const linesOf = messages => messages.map(message => message.line);

export const about = (line, words) =>
  expect.objectContaining({ line, message: expect.stringContaining(words) });
