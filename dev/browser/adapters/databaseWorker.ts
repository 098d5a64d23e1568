import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { sqliteConnection } from '../../standIns/sqliteConnection';

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 3000;

/** Holds a lock for as long as this worker lives, because only one tab can have the files open. */
function claimStorage(): Promise<void> {
  return new Promise((claimed, refused) => {
    const hold = () => new Promise(() => claimed());
    navigator.locks
      .request('databases', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
      .catch(() => refused(new Error('The app is open in another tab. Close that tab first.')));
  });
}

const sqlite = loadSqlite();
let installed: SAHPoolUtil | undefined;

async function pool(): Promise<SAHPoolUtil> {
  if (installed) return installed;
  await claimStorage();
  return (installed = await (await sqlite).installOpfsSAHPoolVfs({ initialCapacity: 8 }));
}

const worker = {
  list: async () =>
    (await pool())
      .getFileNames()
      .map(path => path.slice(1))
      .filter(name => name.endsWith('.sqlite')),
  open: async (name: string) =>
    proxy(sqliteConnection(new (await pool()).OpfsSAHPoolDb(`/${name}`))),
  async remove(name: string) {
    for (const file of [name, `${name}-journal`]) (await pool()).unlink(`/${file}`);
  },
};
export type DatabaseWorker = typeof worker;

expose(worker);
