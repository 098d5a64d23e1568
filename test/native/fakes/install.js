// Each fake follows its library's Objective-C, Swift, Java, Kotlin or C++ source, faults included.
import { NativeModules } from 'react-native';
import { ReactNativeBlobUtil } from './blobUtil';
import { RNDocumentPicker, RNShare } from './documents';
import { ImagePicker, RNCImageEditor } from './images';
import { closeAllDatabases, NitroModulesProxy } from './nitroSqlite';
import { NotifeeApiModule } from './notifee';
import { erasePhone, resetPhone } from './phone';
import { systemModules } from './system';
import { RNZipArchive } from './zipArchive';

// Hermes has none.
delete globalThis.crypto;

// Without this, react-native-get-random-values assumes a remote debugger and skips its module.
globalThis.nativeCallSyncHook = () => {};
globalThis.NitroModulesProxy = NitroModulesProxy;
Object.assign(NativeModules, systemModules, {
  ImagePicker,
  NotifeeApiModule,
  ReactNativeBlobUtil,
  RNCImageEditor,
  RNDocumentPicker,
  RNShare,
  RNZipArchive,
});

beforeEach(() => {
  closeAllDatabases();
  resetPhone();
  jest.clearAllMocks();
});
afterAll(erasePhone);
