import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { folders, isIos, nativeError, pathOfUri, phone, putFile } from './phone';

const cancelled = () => nativeError('OPERATION_CANCELED', 'user canceled the document picker');

function send(uri, name = path.basename(pathOfUri(uri))) {
  phone.sent.push({ name, content: fs.readFileSync(pathOfUri(uri), 'utf8') });
}

let androidSave;

export const RNDocumentPicker = {
  async pick() {
    if (!phone.document) throw cancelled();
    const { name, content } = phone.document;
    if (!isIos) return [{ name, uri: 'content://documents/1', type: 'application/octet-stream' }];
    const inbox = path.join(folders.temporary, 'com.pesttreatmentlog-Inbox');
    fs.mkdirSync(inbox, { recursive: true });
    fs.writeFileSync(path.join(inbox, name), content);
    return [{ name, uri: pathToFileURL(path.join(inbox, name)).href }];
  },

  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    try {
      const copy = putFile(
        path.join(folders.cache, randomUUID(), fileName),
        phone.document.content,
      );
      if (isIos) fs.rmSync(pathOfUri(uri));
      return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(copy).href }];
    } catch (error) {
      return [{ status: 'error', sourceUri: uri, copyError: error.message }];
    }
  },

  async saveDocument(options) {
    if (phone.cancelsSending) throw cancelled();
    androidSave = options;
    return { uri: 'content://documents/2' };
  },

  async writeDocuments({ sourceUris, copy }) {
    if (phone.cancelsSending) throw cancelled();
    if (isIos) {
      send(sourceUris[0]);
      if (!copy) fs.rmSync(pathOfUri(sourceUris[0]));
    } else if (phone.diskIsFull) {
      return [{ error: 'No data was copied to the destination file' }];
    } else {
      send(androidSave.sourceUris[0], androidSave.fileName ?? 'Untitled');
    }
    return [{ error: null }];
  },
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open({ url, urls }) {
    if (!isIos && !pathOfUri(url).startsWith(folders.cache)) {
      throw new Error('Failed to find configured root');
    }
    if (!phone.cancelsSending) send(isIos ? urls[0] : url);
    // Android passes on the receiving app's result, which is "canceled" unless that app sets one.
    return { success: isIos && !phone.cancelsSending };
  },
};
