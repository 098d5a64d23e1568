import { sql } from 'kysely';
import { Signal } from '../domain/signal';
import type { Databases } from '../ports/databases';
import {
  fileNameOf,
  listGenerations,
  openFile,
  showsDamage,
  type DatabaseFile,
} from './databaseFile';
import { applyMigrations, migrate, schemaVersion, type Migrations } from './migrate';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

/** A newer or damaged database is left exactly as it was found. */
export type Opening = 'created' | 'opened' | 'newer' | 'damaged';

const FIRST_GENERATION = 1;

/**
 * The app's database. Its files are numbered, and the highest one with a schema is in use. That
 * makes replacing everything atomic, even when the current file is too damaged to write to.
 */
export class Storage {
  /** After each committed write. */
  readonly changed = new Signal();
  /** When a query runs into damage that opening did not reveal. */
  readonly damageFound = new Signal();
  isDamaged = false;
  private file?: DatabaseFile;
  private replacing?: Promise<unknown>;

  constructor(
    private readonly databases: Databases,
    private readonly migrations: Migrations = MIGRATIONS,
  ) {}

  get db(): Db {
    if (!this.file) throw new Error('The database is not open.');
    return this.file.db;
  }

  async open(): Promise<Opening> {
    await this.close();
    const [generation = FIRST_GENERATION, previous] = await listGenerations(this.databases);
    const opening = await this.openGeneration(generation);
    if (opening === 'empty' && previous) {
      // A replacement that never committed.
      await this.databases.remove(fileNameOf(generation));
      return this.open();
    }
    // With no file before it, an empty one had committed, and has lost its content since.
    const result = opening === 'empty' ? 'damaged' : opening;
    this.isDamaged = result === 'damaged';
    return result;
  }

  async close(): Promise<void> {
    const { file } = this;
    this.file = undefined;
    await file?.close();
  }

  /** Holds back all other queries, so that those which `work` makes through `db` see one state. */
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.db.connection().execute(work);
  }

  /** Runs `work` in one transaction. It must query through `tx` only, or it waits on itself. */
  async write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    // Written to a file on its way out, this would succeed and then be lost.
    if (this.replacing) await this.replacing;
    const result = await this.db.transaction().execute(work);
    this.changed.emit();
    return result;
  }

  /**
   * Switches to a new database holding only what `fill` writes. Until then nothing changes: `db` is
   * still the old one, and writes wait.
   */
  async replace(fill: (tx: Db) => Promise<void>): Promise<void> {
    const switching = this.switchToNewFile(fill).finally(() => (this.replacing = undefined));
    this.replacing = Promise.allSettled([switching]);
    await switching;
  }

  async removeReplacedFiles(): Promise<void> {
    const current = this.file?.generation ?? 0;
    for (const generation of await listGenerations(this.databases)) {
      if (generation < current) await this.databases.remove(fileNameOf(generation));
    }
  }

  private async openGeneration(generation: number): Promise<Opening | 'empty'> {
    let file: DatabaseFile | undefined;
    try {
      file = await this.openFile(generation);
      const version = await schemaVersion(file.db);
      if (version > this.migrations.length) return 'newer';
      if (version === 0 && generation > FIRST_GENERATION) return 'empty';
      if (version < this.migrations.length) await migrate(file.db, this.migrations);
      // The version lives in the header. This reads the schema, and what no screen can do without.
      await sql`select json(value) from settings`.execute(file.db);
      this.file = file;
      return version === 0 ? 'created' : 'opened';
    } catch (error) {
      if (showsDamage(error)) return 'damaged';
      throw error;
    } finally {
      if (file !== this.file) await file?.close();
    }
  }

  private async switchToNewFile(fill: (tx: Db) => Promise<void>): Promise<void> {
    const [newest = 0] = await listGenerations(this.databases);
    const replacement = await this.openFile(newest + 1);
    try {
      await replacement.db.transaction().execute(async tx => {
        await applyMigrations(tx, this.migrations);
        await fill(tx);
      });
    } catch (error) {
      // If this fails too, the next launch removes the file.
      await this.discard(replacement).catch(() => {});
      throw error;
    }
    const replaced = this.file;
    this.file = replacement;
    this.isDamaged = false;
    this.changed.emit();
    // The replacement has committed, so trouble with the old file must not read as its failure.
    await replaced?.close().catch(() => {});
  }

  private async discard(file: DatabaseFile): Promise<void> {
    await file.close();
    await this.databases.remove(fileNameOf(file.generation));
  }

  private openFile(generation: number): Promise<DatabaseFile> {
    return openFile(this.databases, generation, () => {
      if (generation !== this.file?.generation) return;
      this.isDamaged = true;
      this.damageFound.emit();
    });
  }
}
