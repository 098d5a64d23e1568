import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { version } from 'react-native-nitro-modules/package.json';
import { folders, putFile } from './phone';

/** Static in the library, so it outlives a JavaScript reload. */
const connections = new Map();

function connectionOf(name) {
  if (!connections.has(name)) throw new Error(`${name} is not open`);
  return connections.get(name);
}

const cutAtNul = value => (typeof value === 'string' ? value.split('\0')[0] : value);

/** Real SQLite, which works on a copy of the file and writes it back on closing. */
const NitroSQLite = {
  open(name, location = '') {
    if (connections.has(name)) {
      throw new Error(`Database ${name} is already open. There is already a connection.`);
    }
    const file = path.join(folders.documents, location, name);
    if (!fs.existsSync(file)) putFile(file, '');
    const bytes = new Uint8Array(fs.readFileSync(file));
    const copy = `/${randomUUID()}`;
    if (bytes.length > 0) globalThis.sqlite.capi.sqlite3_js_posix_create_file(copy, bytes);
    const database = new globalThis.sqlite.oo1.DB(copy, 'c');
    database.exec('pragma foreign_keys = off; pragma temp_store = file');
    connections.set(name, { file, database });
  },

  async executeAsync(name, sql, params) {
    // Like the library, this prepares only the first statement.
    const rows = connectionOf(name).database.selectObjects(
      sql,
      params?.length ? params : undefined,
    );
    const read = row => Object.entries(row).map(([column, value]) => [column, cutAtNul(value)]);
    return { results: rows.map(row => Object.fromEntries(read(row))) };
  },

  close(name) {
    const { capi } = globalThis.sqlite;
    const { file, database } = connectionOf(name);
    connections.delete(name);
    if (!capi.sqlite3_get_autocommit(database)) database.exec('rollback');
    if (database.changes(true) > 0) fs.writeFileSync(file, capi.sqlite3_js_db_export(database));
    database.close();
  },
};

export const closeAllDatabases = () => [...connections.keys()].forEach(NitroSQLite.close);

const hybridObjects = { NitroSQLite, NitroSQLiteOnLoad: { init() {} } };

export const NitroModulesProxy = { version, createHybridObject: name => hybridObjects[name] };
