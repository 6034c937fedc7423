import { Platform } from 'react-native';

import { hapticsModule } from '@test/native/fakeNativeModules';

import { haptics } from './haptics';

it('plays a tick that requires no permission', () => {
  haptics.playTick();

  expect(hapticsModule.trigger).toHaveBeenCalledWith(
    Platform.select({ ios: 'selection', android: 'clockTick' }),
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
