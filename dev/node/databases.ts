import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { randomUUID } from 'node:crypto';
import type { Databases } from '../../src/ports/databases';
import { sqliteConnection } from '../standIns/sqliteConnection';

export interface NodeDatabases extends Databases {
  /** A readable database's file, free pages included. */
  exportFile(name: string): Uint8Array;
  importFile(name: string, bytes: Uint8Array): void;
}

/** Real SQLite files, with journals, in sqlite-wasm's in-memory file system. */
export function nodeDatabases(sqlite: Sqlite3Static): NodeDatabases {
  const paths = new Map<string, string>();
  const pathOf = (name: string) => {
    const path = paths.get(name) ?? `/${randomUUID()}`;
    paths.set(name, path);
    return path;
  };
  return {
    list: async () => [...paths.keys()],
    open: async name => sqliteConnection(new sqlite.oo1.DB(pathOf(name), 'c')),
    remove: async name => void paths.delete(name),
    exportFile(name) {
      const database = new sqlite.oo1.DB(pathOf(name), 'r');
      try {
        return sqlite.capi.sqlite3_js_db_export(database);
      } finally {
        database.close();
      }
    },
    importFile: (name, bytes) => sqlite.capi.sqlite3_js_posix_create_file(pathOf(name), bytes),
  };
}
