/**
 * Registers fakes of the native modules behind app/platform, so that the adapter tests run each
 * library's real JavaScript. Import it before an adapter: libraries look up their module on load.
 */
import { NativeModules, Platform } from 'react-native';
import { afterEach, jest } from '@jest/globals';

const fakeMethods: jest.Mock[] = [];

afterEach(() => fakeMethods.forEach(method => method.mockReset()));

function registerFakeModule(
  moduleName: string,
  methodNames: string[],
  constants: object = {},
): Record<string, jest.Mock> {
  const methods = Object.fromEntries(
    [...methodNames, 'addListener', 'removeListeners'].map(name => [name, jest.fn()]),
  );
  fakeMethods.push(...Object.values(methods));
  NativeModules[moduleName] = { ...methods, getConstants: () => constants };
  return methods;
}

export const blobUtilModule = registerFakeModule(
  'ReactNativeBlobUtil',
  [
    ...['cancelRequest', 'enableProgressReport', 'fetchBlob', 'fetchBlobForm'],
    ...['df', 'excludeFromBackupKey', 'exists', 'lstat', 'mkdir', 'stat', 'unlink'],
    ...['readFile', 'slice', 'writeFile'],
  ],
  Platform.select({
    ios: { DocumentDir: '/app/Documents', LibraryDir: '/app/Library' },
    android: { DocumentDir: '/app/files', LibraryDir: '' },
  }),
);
export const clipboardModule = registerFakeModule('RNCClipboard', ['getString']);
export const datePickerModule = registerFakeModule('RNCDatePicker', ['open', 'dismiss']);
export const documentPickerModule = registerFakeModule('RNDocumentPicker', [
  'pick',
  'keepLocalCopy',
]);
export const hapticsModule = registerFakeModule('RNHapticFeedback', ['trigger']);
export const netInfoModule = registerFakeModule('RNCNetInfo', ['configure', 'getCurrentState']);
export const shareModule = registerFakeModule('RNShare', ['open', 'isBase64File']);
export const sqliteModule = registerFakeModule('OPSQLite', ['open']);
export const storageModule = registerFakeModule('RNAsyncStorage', ['getValues', 'setValues']);
export const zipModule = registerFakeModule('RNZipArchive', ['listContents', 'unzip', 'zipFolder']);

// The date picker library requires these on load, although the app does not use them.
for (const moduleName of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  registerFakeModule(moduleName, []);
}

// op-sqlite's native module installs its functions in this global.
Object.assign(globalThis, { __OPSQLiteProxy: sqliteModule });
