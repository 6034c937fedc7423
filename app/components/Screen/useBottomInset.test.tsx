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

async function renderWithKeyboard(tabBarHeight) {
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
  return result;
}

describe.each([
  ['a modal', undefined, 300, SYSTEM_BAR_HEIGHT],
  ['a tab', 86, 214, 0],
])('in %s', (_title, tabBarHeight, openInset, closedInset) => {
  it('returns the height that the keyboard covers', async () => {
    const result = await renderWithKeyboard(tabBarHeight);

    expect(result.current).toBe(openInset);
  });

  it('returns the height that the system bar covers once the keyboard is hidden', async () => {
    const result = await renderWithKeyboard(tabBarHeight);

    await act(() => DeviceEventEmitter.emit(KEYBOARD.hideEvent));

    expect(result.current).toBe(closedInset);
  });
});
