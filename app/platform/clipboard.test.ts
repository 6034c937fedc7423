import { Platform } from 'react-native';

import { clipboardModule } from '@test/native/fakeNativeModules';

import { clipboard } from './clipboard';

it('reads the clipboard text', async () => {
  clipboardModule.getString.mockResolvedValue('232908\t4');

  expect(await clipboard.readText()).toBe('232908\t4');
});

it('reads an empty string when the clipboard holds an image', async () => {
  clipboardModule.getString.mockResolvedValue(Platform.select({ ios: '', android: 'null' }));

  expect(await clipboard.readText()).toBe('');
});
