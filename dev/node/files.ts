import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FilePath, Files } from '../../src/ports/files';

export function nodeFiles(root: string): Files {
  const at = (file: FilePath) => path.join(root, file);
  const withFolder = (file: FilePath) => {
    fs.mkdirSync(path.dirname(at(file)), { recursive: true });
    return at(file);
  };
  const exists = (file: FilePath) => fs.existsSync(at(file));
  return {
    readBytes: async file => new Uint8Array(fs.readFileSync(at(file))),
    readText: async file => fs.readFileSync(at(file), 'utf8'),
    write: async (file, content) => fs.writeFileSync(withFolder(file), content),
    append: async (file, content) => fs.appendFileSync(at(file), content),
    copy: async (from, to) => fs.copyFileSync(at(from), withFolder(to)),
    move: async (from, to) => fs.renameSync(at(from), withFolder(to)),
    remove: async file => fs.rmSync(at(file), { recursive: true, force: true }),
    list: async folder => (exists(folder) ? fs.readdirSync(at(folder)) : []),
    async size(file) {
      const stats = fs.statSync(at(file), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async sha256(file) {
      const bytes = fs.readFileSync(at(file));
      return createHash('sha256').update(bytes).digest('hex');
    },
    imageUri: async file => (exists(file) ? pathToFileURL(at(file)).href : null),
  };
}
