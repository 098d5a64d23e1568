import { sql } from 'kysely';
import type { Db } from './schema';

/** The statements that lead to each schema version. Their number is the newest version. */
export type Migrations = readonly (readonly string[])[];

/** 0 for a file without a schema. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Call inside a transaction, so that the schema and its version commit together. */
export async function applyMigrations(tx: Db, migrations: Migrations): Promise<void> {
  for (const statement of migrations.slice(await schemaVersion(tx)).flat()) {
    await sql.raw(statement).execute(tx);
  }
  await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(tx);
}

/** Brings a database to the newest version, or leaves it as it was. After a failure, close it. */
export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  // With foreign keys on, rebuilding a table would delete every row that refers to it. They cannot
  // be switched inside a transaction.
  await sql`pragma foreign_keys = off`.execute(db);
  await db.transaction().execute(async tx => {
    await applyMigrations(tx, migrations);
    const { rows } = await sql`pragma foreign_key_check`.execute(tx);
    if (rows.length > 0) throw new Error('The update would have broken links between records.');
  });
  await sql`pragma foreign_keys = on`.execute(db);
}
