import { DeviceEventEmitter, Platform } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from './useBottomInset';

const SYSTEM_BAR_HEIGHT = 30;

/** What each platform emits for a keyboard whose top is 300 pt above the window's bottom edge. */
const KEYBOARD = Platform.select({
  ios: { showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', height: 300 },
  android: {
    showEvent: 'keyboardDidShow',
    hideEvent: 'keyboardDidHide',
    height: 300 - SYSTEM_BAR_HEIGHT,
  },
});

it.each([
  ['a modal', undefined, 300, SYSTEM_BAR_HEIGHT],
  ['a tab', 86, 214, 0],
])(
  'keeps the content of %s above the keyboard and the system bar',
  async (_title, tabBarHeight, openInset, closedInset) => {
    const { result } = await renderHook(useBottomInset, {
      wrapper: ({ children }) => (
        <SafeAreaInsetsContext value={{ bottom: SYSTEM_BAR_HEIGHT }}>
          <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
        </SafeAreaInsetsContext>
      ),
    });

    await act(() =>
      DeviceEventEmitter.emit(KEYBOARD.showEvent, { endCoordinates: { height: KEYBOARD.height } }),
    );
    expect(result.current).toBe(openInset);

    await act(() => DeviceEventEmitter.emit(KEYBOARD.hideEvent));
    expect(result.current).toBe(closedInset);
  },
);
