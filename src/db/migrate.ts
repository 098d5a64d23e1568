import { sql } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Call inside a transaction, so that the schema and its version commit together. */
export async function migrate(transaction: Db, fromVersion: number): Promise<void> {
  for (const statement of MIGRATIONS.slice(fromVersion).flat()) {
    await sql.raw(statement).execute(transaction);
  }
  await sql`pragma user_version = ${sql.lit(SCHEMA_VERSION)}`.execute(transaction);
}
