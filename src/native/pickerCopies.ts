import { Platform } from 'react-native';
import { folderOf, fs, nameOf, namesIn, remove } from './disk';

const COPY_NAMES = [
  // The photo picker on Android.
  /^rn_image_picker_lib_temp_/,
  // The image editor.
  /^ReactNative_cropped_image_/,
  // The document picker, and the photo picker on iOS.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
  // Where iOS itself puts a picked document.
  /-Inbox$/,
];

/**
 * Removes what the pickers left in the system's temporary folders: photos that may hold a location,
 * and whole backups. The folders cannot simply be emptied, as the system keeps open files there.
 */
export async function removePickerCopies(exceptPaths: string[] = []): Promise<void> {
  const iosTemporaryFolder = `${folderOf(fs.dirs.DocumentDir)}/tmp`;
  const keptNames = exceptPaths.map(nameOf);
  for (const folder of [fs.dirs.CacheDir, ...(Platform.OS === 'ios' ? [iosTemporaryFolder] : [])]) {
    for (const name of await namesIn(folder)) {
      const isCopy = COPY_NAMES.some(pattern => pattern.test(name));
      if (isCopy && !keptNames.includes(name)) await remove(`${folder}/${name}`);
    }
  }
}
