import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@app/services/types';

export const haptics: Haptics = {
  // On Android, `selection` requires the VIBRATE permission and `clockTick` does not.
  playTick: () => trigger(Platform.OS === 'ios' ? 'selection' : 'clockTick'),
};
