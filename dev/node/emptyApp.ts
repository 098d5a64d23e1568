import loadSqlite from '@sqlite.org/sqlite-wasm';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createContext, type Context } from '../../src/actions/context';
import { launch } from '../../src/actions/launch';
import { changeSettings } from '../../src/actions/settings';
import { memoize } from '../../src/domain/memoize';
import { nodeServices } from './services';

const scratchFolder = memoize(() => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pest-log-'));
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
});

/** The actions' context on an empty premium database with US defaults. Its files go at exit. */
export async function emptyApp(): Promise<Context> {
  const folder = fs.mkdtempSync(path.join(scratchFolder(), 'app-'));
  const context = createContext(nodeServices(await loadSqlite(), folder));
  await launch(context);
  await changeSettings(context, { isPremium: true });
  return context;
}

/** The same app, with a user who picks this file whenever asked for one. */
export function pickingFile(context: Context, name: string, content: Uint8Array | string): Context {
  const pick: Context['documents']['pick'] = async (_, to) => {
    await context.files.write(to, content);
    return name;
  };
  return { ...context, documents: { ...context.documents, pick } };
}
