import { Platform } from 'react-native';
import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '@app/services/types';

export const clipboard: Clipboard = {
  async readText() {
    const text = await NativeClipboard.getString();
    // On Android, the library returns "null" for a clip without text, such as an image.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  writeText: text => NativeClipboard.setString(text),
};
