import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection as KyselyConnection,
  type Dialect,
} from 'kysely';
import { messageOf } from '../domain/errors';
import type { DatabaseConnection, SqlValue } from '../ports/databases';

/** Kysely over one connection. Kysely queues other queries while a transaction is open. */
export function dialectOver(run: DatabaseConnection['run']): Dialect {
  const connection: KyselyConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await run(sql, parameters as SqlValue[])) as Row[],
    }),
    streamQuery: () => {
      throw new Error('The database port does not stream.');
    },
  };
  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
    createDriver: () => ({
      init: async () => {},
      destroy: async () => {},
      acquireConnection: async () => connection,
      releaseConnection: async () => {},
      beginTransaction: async () => void (await run('begin immediate', [])),
      commitTransaction: async () => void (await run('commit', [])),
      rollbackTransaction: async () => {
        await run('rollback', []).catch((error: unknown) => {
          // After a full disk SQLite has rolled back by itself, and that is the error to report.
          if (!messageOf(error).includes('no transaction is active')) throw error;
        });
      },
    }),
  };
}
