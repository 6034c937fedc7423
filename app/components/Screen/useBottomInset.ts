import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    // Android emits no "will" events.
    const subscriptions = [
      Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}

/**
 * Returns how much of a screen's bottom edge the keyboard or the system bar covers. It measures from
 * the bottom of the window: `KeyboardAvoidingView` needs the offset from the top, which is unknown
 * inside an iOS sheet.
 */
export function useBottomInset(): number {
  const keyboardHeight = useKeyboardHeight();
  const systemBarHeight = useSafeAreaInsets().bottom;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;

  // Android reports the keyboard's height without the system bar below it.
  const coveredHeight = IS_IOS
    ? Math.max(keyboardHeight, systemBarHeight)
    : keyboardHeight + systemBarHeight;
  return Math.max(0, coveredHeight - tabBarHeight);
}
