import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Documents } from '../ports/documents';
import { absolutePath, folderOf, nameOf, pathOf, remove, transfer, uriOf } from './disk';

const IOS_TYPES = { backup: [types.zip], spreadsheet: [types.xlsx, 'public.text'] };

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export const documents: Documents = {
  async pick(kind, to) {
    // Android's file providers disagree on the type of a CSV or a zip, and a filter would gray out
    // good files. The app judges a file by its content.
    const type = Platform.OS === 'ios' ? IOS_TYPES[kind] : types.allFiles;
    const picked = await pick({ type }).catch(nullIfCancelled);
    if (!picked) return null;

    const [{ uri, name }] = picked;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: nameOf(to) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    await transfer('mv', pathOf(copy.localUri), absolutePath(to));
    await remove(folderOf(pathOf(copy.localUri)));
    return name ?? nameOf(to);
  },

  async share({ path, mimeType }) {
    const url = uriOf(absolutePath(path));
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
    // Android reports a cancel whenever the receiving app returns no result, and most return none.
    return !success && Platform.OS === 'android' ? null : success;
  },

  async save({ path, mimeType }) {
    const saved = await saveDocuments({
      sourceUris: [uriOf(absolutePath(path))],
      fileName: nameOf(path),
      mimeType,
      // Otherwise iOS moves the file, and it could not be shared or saved again.
      copy: true,
    }).catch(nullIfCancelled);
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved !== null;
  },
};
