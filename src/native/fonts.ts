import { Platform } from 'react-native';
import type { Fonts } from '../ports/fonts';
import { fs, readBytes } from './disk';

/** Xcode copies assets/fonts into the app as a folder. Gradle puts its files among the assets. */
export const fonts: Fonts = {
  read: fileName =>
    readBytes(
      Platform.OS === 'ios' ? `${fs.dirs.MainBundleDir}/fonts/${fileName}` : fs.asset(fileName),
    ),
};
