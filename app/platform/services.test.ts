import { blobUtilModule, storageModule } from '@test/native/fakeNativeModules';

import { createServices } from './services';

// Expo modules throw on import without their native runtime.
jest.mock('expo-keep-awake', () => ({}));

let keyValueStorage;

beforeEach(async () => {
  process.env.EXPO_PUBLIC_CATALOGUE_URL = 'https://catalogue.example.com';
  blobUtilModule.excludeFromBackupKey.mockResolvedValue([null]);
  ({ keyValueStorage } = await createServices());
});

it('stores values in the database named "forepeak", on which installed apps depend', async () => {
  await keyValueStorage.setItem('settings', '{}');

  expect(storageModule.setValues).toHaveBeenCalledWith('forepeak', [
    { key: 'settings', value: '{}' },
  ]);
});

it('reads a missing key as null', async () => {
  storageModule.getValues.mockResolvedValue([{ key: 'settings', value: null }]);

  expect(await keyValueStorage.getItem('settings')).toBeNull();
});

it('rejects a failed write', async () => {
  storageModule.setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(keyValueStorage.setItem('settings', '{}')).rejects.toThrow('disk is full');
});
