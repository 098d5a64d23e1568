export type SqlValue = null | number | string;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs exactly one statement. A failure's message contains SQLite's own message. */
  run(sql: string, params: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** SQLite files in the app's private storage. */
export interface Databases {
  /** The names of the existing databases, as they were given to `open`. They end in `.sqlite`. */
  list(): Promise<string[]>;
  /** Creates the database if it is missing. Foreign keys start switched off. */
  open(name: string): Promise<DatabaseConnection>;
  /** Deletes a closed database together with its journal. */
  remove(name: string): Promise<void>;
}
