import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { messageOf } from '../domain/errors';
import type { DatabaseConnection, Databases, SqlRow } from '../ports/databases';
import { inDocuments, makeFolder, namesIn, PRIVATE_FOLDER, remove } from './disk';

const LOCATION = `${PRIVATE_FOLDER}/databases`;

// The library's `open()` adds a queue, which Kysely already is, and cannot take over a connection.
const sqlite = NitroSQLite.native;

/** The library knows connections only by name. These are the ones that may use each name. */
const owners = new Map<string, DatabaseConnection>();

/** iOS can lose this mark, so it is set at each launch. Android's manifest does the same job. */
async function keepOutOfICloud() {
  await makeFolder(inDocuments(PRIVATE_FOLDER));
  await BlobUtil.ios.excludeFromBackupKey(inDocuments(PRIVATE_FOLDER));
}

/** A connection outlives a JavaScript reload, and Android recreating the app's activity. */
function openOrTakeOver(name: string) {
  try {
    sqlite.open(name, LOCATION);
  } catch (error) {
    if (!messageOf(error).includes('is already open')) throw error;
    sqlite.close(name);
    sqlite.open(name, LOCATION);
  }
}

export const databases: Databases = {
  list: async () => (await namesIn(inDocuments(LOCATION))).filter(name => name.endsWith('.sqlite')),

  async open(name) {
    if (Platform.OS === 'ios') await keepOutOfICloud();
    openOrTakeOver(name);
    const isOpen = () => owners.get(name) === connection;
    const connection: DatabaseConnection = {
      async run(sql, params) {
        if (!isOpen()) throw new Error('The database has been closed.');
        const { results } = await sqlite.executeAsync(name, sql, [...params]);
        return results as SqlRow[];
      },
      async close() {
        if (!isOpen()) return;
        owners.delete(name);
        sqlite.close(name);
      },
    };
    owners.set(name, connection);
    // The library gives SQLite no temporary folder on Android, and large sorts and deletes need one.
    await connection.run('pragma temp_store = memory', []);
    return connection;
  },

  async remove(name) {
    // The library's own `drop` leaves the journal, which holds pages of the database.
    for (const file of [name, `${name}-journal`]) await remove(inDocuments(`${LOCATION}/${file}`));
  },
};
