import type { Documents, OutgoingFile } from '../../../src/ports/documents';
import type { Files } from '../../../src/ports/files';
import { chooseFiles } from './chooseFiles';

const ACCEPTED = { backup: '.zip', spreadsheet: '.csv,.tsv,.txt,.xlsx' };

/** Share and Save both become a download. */
export function browserDocuments(files: Files): Documents {
  const download = async ({ path, mimeType }: OutgoingFile) => {
    const blob = new Blob([(await files.readBytes(path)) as BlobPart], { type: mimeType });
    const link = { href: URL.createObjectURL(blob), download: path.split('/').at(-1) };
    Object.assign(document.createElement('a'), link).click();
    return true;
  };
  return {
    async pick(kind, to) {
      const [file] = await chooseFiles({ accept: ACCEPTED[kind], multiple: false });
      if (file) await files.write(to, new Uint8Array(await file.arrayBuffer()));
      return file?.name ?? null;
    },
    share: download,
    save: download,
  };
}
