// Actions load this module with `import()`, which keeps it and its libraries out of the app's start.
export { csvWriter } from './export/csvWriter';
export { openSpreadsheet } from './openSpreadsheet';
export { readTables } from './rows/readTables';
