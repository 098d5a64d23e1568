import type { Database } from '@sqlite.org/sqlite-wasm';
import type { DatabaseConnection, SqlRow } from '../../src/ports/databases';

/** The database port over sqlite-wasm, as strict as the phone's driver. */
export function sqliteConnection(database: Database): DatabaseConnection {
  database.exec('pragma foreign_keys = off');
  return {
    async run(sql, params) {
      if (/;\s*\S/.test(sql)) throw new Error('A phone would run only the first statement.');
      return database.selectObjects(sql, params.length > 0 ? params : undefined) as SqlRow[];
    },
    close: async () => database.close(),
  };
}
