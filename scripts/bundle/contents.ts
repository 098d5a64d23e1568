import { ENTRIES, type Imports } from './compile';
import { check, type System } from './tools';

const DEVELOPMENT_CODE = /^(dev|test|e2e|bench|scripts)\/|node_modules\/react-(native-web|dom)\//;
const LOADED_ON_FIRST_USE =
  /node_modules\/(pdfkit|fontkit|papaparse|read-excel-file|fflate|ical-generator)\//;

/** Each import, on any path from the release entry, that leads into `barred` code. */
function waysInto(barred: RegExp, imports: Imports, { atLaunchOnly = false } = {}): string[] {
  const found: string[] = [];
  const reached = new Set([ENTRIES.release]);
  for (const importer of reached) {
    const imported = imports[importer];
    if (!imported) throw new Error(`Metro did not report ${importer}.`);
    for (const { file, isLazy } of imported) {
      if (atLaunchOnly && isLazy) continue;
      if (barred.test(file)) found.push(`${importer} imports ${file}`);
      else reached.add(file);
    }
  }
  return found;
}

export function checkContents(system: System, imports: Imports): void {
  check(`the ${system} release holds no development code`, waysInto(DEVELOPMENT_CODE, imports));
  check(
    `the ${system} release loads PDF, spreadsheet and calendar libraries on first use`,
    waysInto(LOADED_ON_FIRST_USE, imports, { atLaunchOnly: true }),
  );
}
