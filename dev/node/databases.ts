import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { randomUUID } from 'node:crypto';
import type { Databases } from '../../src/ports/databases';
import { sqliteConnection } from '../standIns/sqliteConnection';

export interface NodeDatabases extends Databases {
  /** A database's file, free pages included. */
  exportFile(name: string): Uint8Array;
  importFile(name: string, bytes: Uint8Array): void;
}

/** Reads through SQLite's file layer, because its own export refuses a damaged database. */
function readFile({ capi, wasm }: Sqlite3Static, database: Database): Uint8Array {
  return wasm.scopedAllocCall(() => {
    const result = wasm.scopedAlloc(8);
    capi.sqlite3_file_control(database, 'main', capi.SQLITE_FCNTL_FILE_POINTER, result);
    const file = new capi.sqlite3_file(wasm.peekPtr(result));
    const methods = new capi.sqlite3_io_methods(file.$pMethods);
    const call = (method: string, ...args: unknown[]) =>
      void wasm
        .functionEntry(Reflect.get(methods, method) as number)
        ?.call(null, file.pointer, ...args);

    call('$xFileSize', result);
    const size = Number(wasm.peek64(result));
    const buffer = wasm.scopedAlloc(size + 1);
    call('$xRead', buffer, size, 0n);
    return wasm.heap8u().slice(buffer, buffer + size);
  });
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
        return readFile(sqlite, database);
      } finally {
        database.close();
      }
    },
    // The library takes no Buffer.
    importFile: (name, bytes) =>
      sqlite.capi.sqlite3_js_posix_create_file(pathOf(name), new Uint8Array(bytes)),
  };
}
