import { Signal } from '../domain/signal';
import type { Databases } from '../ports/databases';
import {
  fileNameOf,
  listGenerations,
  openFile,
  showsDamage,
  type DatabaseFile,
} from './databaseFile';
import { migrate, SCHEMA_VERSION, schemaVersion } from './migrate';
import type { Db } from './schema';

/** A newer or damaged database is left exactly as it was found. */
export type Opening = 'created' | 'opened' | 'newer' | 'damaged';

class NewerSchema extends Error {}
class UnfinishedReplacement extends Error {}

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

  constructor(private readonly databases: Databases) {}

  get db(): Db {
    if (!this.file) throw new Error('The database is not open.');
    return this.file.db;
  }

  async open(): Promise<Opening> {
    await this.close();
    this.isDamaged = false;
    const [newest, previous] = await listGenerations(this.databases);
    const generation = newest ?? 1;
    try {
      this.file = await this.openFile(generation, async db => {
        const version = await schemaVersion(db);
        if (version > SCHEMA_VERSION) throw new NewerSchema();
        if (version === 0 && previous) throw new UnfinishedReplacement();
        if (version < SCHEMA_VERSION) await db.transaction().execute(tx => migrate(tx, version));
        // The version lives in the header. Only a real query makes SQLite read the schema.
        await db.selectFrom('settings').selectAll().execute();
      });
      return newest ? 'opened' : 'created';
    } catch (error) {
      if (error instanceof NewerSchema) return 'newer';
      this.isDamaged = showsDamage(error);
      if (this.isDamaged) return 'damaged';
      if (!(error instanceof UnfinishedReplacement)) throw error;
      await this.databases.remove(fileNameOf(generation));
      return this.open();
    }
  }

  async close(): Promise<void> {
    const { file } = this;
    this.file = undefined;
    await file?.close();
  }

  /** Runs `work` in one transaction. It must query through `tx` only, or it waits on itself. */
  async write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const result = await this.db.transaction().execute(work);
    this.changed.emit();
    return result;
  }

  /** Switches to a new database holding only what `fill` writes. Until then nothing changes. */
  async replace(fill: (tx: Db) => Promise<void>): Promise<void> {
    const [newest = 0] = await listGenerations(this.databases);
    const replacement = await this.openFile(newest + 1, db =>
      db.transaction().execute(async tx => {
        await migrate(tx, 0);
        await fill(tx);
      }),
    );
    const replaced = this.file;
    this.file = replacement;
    this.isDamaged = false;
    this.changed.emit();
    // The replacement has committed, so trouble with the old file must not read as its failure.
    await replaced?.close().catch(() => {});
  }

  async removeReplacedFiles(): Promise<void> {
    const current = this.file?.generation ?? 0;
    for (const generation of await listGenerations(this.databases)) {
      if (generation < current) await this.databases.remove(fileNameOf(generation));
    }
  }

  private openFile(generation: number, prepare: (db: Db) => Promise<void>) {
    const onDamage = () => {
      this.isDamaged = true;
      this.damageFound.emit();
    };
    return openFile(this.databases, generation, onDamage, prepare);
  }
}
