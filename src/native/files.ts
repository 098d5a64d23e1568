import { fromByteArray } from 'base64-js';
import type { Files } from '../ports/files';
import { absolutePath, fs, namesIn, readBytes, remove, transfer, uriOf } from './disk';
import { removePickerCopies } from './pickerCopies';

function encoded(content: Uint8Array | string): [string, 'utf8' | 'base64'] {
  return typeof content === 'string' ? [content, 'utf8'] : [fromByteArray(content), 'base64'];
}

export const files: Files = {
  readBytes: path => readBytes(absolutePath(path)),

  async readText(path) {
    const text = (await fs.readFile(absolutePath(path), 'utf8')) as string | undefined;
    // iOS gives nothing at all for a file with a byte that is not UTF-8.
    return text ?? new TextDecoder().decode(await files.readBytes(path));
  },

  async write(path, content) {
    await fs.writeFile(absolutePath(path), ...encoded(content));
  },

  async append(path, content) {
    await fs.appendFile(absolutePath(path), ...encoded(content));
  },

  copy: (from, to) => transfer('cp', absolutePath(from), absolutePath(to)),
  move: (from, to) => transfer('mv', absolutePath(from), absolutePath(to)),

  async remove(path) {
    await remove(absolutePath(path));
    if (path === 'cache/') await removePickerCopies();
  },

  list: folder => namesIn(absolutePath(folder)),

  async size(path) {
    if (!(await fs.exists(absolutePath(path)))) return null;
    const { type, size } = await fs.stat(absolutePath(path));
    return type === 'file' ? size : null;
  },

  sha256: path => fs.hash(absolutePath(path), 'sha256'),

  async imageUri(path) {
    return (await fs.exists(absolutePath(path))) ? uriOf(absolutePath(path)) : null;
  },
};
