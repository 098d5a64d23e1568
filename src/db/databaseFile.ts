import { Kysely } from 'kysely';
import { messageOf } from '../domain/errors';
import type { Databases } from '../ports/databases';
import { dialectOver } from './dialect';
import type { Db, Tables } from './schema';

export const fileNameOf = (generation: number) => `log-${generation}.sqlite`;

/** The numbers of the existing database files, newest first. */
export async function listGenerations(databases: Databases): Promise<number[]> {
  return (await databases.list())
    .flatMap(name => /^log-(\d+)\.sqlite$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);
}

export function showsDamage(error: unknown): boolean {
  return /malformed|not a database|unsupported file format|no such table/i.test(messageOf(error));
}

export interface DatabaseFile {
  generation: number;
  db: Db;
  /** Waits for the queries that are already queued. */
  close(): Promise<void>;
}

/** Creates the file if it is missing, and writes nothing to it. */
export async function openFile(
  databases: Databases,
  generation: number,
  onDamage: () => void,
): Promise<DatabaseFile> {
  const connection = await databases.open(fileNameOf(generation));
  const db = new Kysely<Tables>({
    dialect: dialectOver((sql, params) => connection.run(sql, params)),
    log: event => {
      if (event.level === 'error' && showsDamage(event.error)) onDamage();
    },
  });
  try {
    await connection.run('pragma foreign_keys = on', []);
    // Without this, deleted text stays readable in the file's free pages.
    await connection.run('pragma secure_delete = on', []);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return { generation, db, close: () => db.connection().execute(() => connection.close()) };
}
