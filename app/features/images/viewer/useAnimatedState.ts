import { useCallback, useState } from 'react';
import {
  type AnimatableValue,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ANIMATION_DURATION_MS = 250;

export interface AnimatedState<Value> {
  /** The value on screen. A gesture sets it on the UI thread, without a render. */
  animated: SharedValue<Value>;
  /** The latest argument of `animateTo`, as React state. */
  target: Value;
  /** A worklet, so both gestures and buttons can call it. */
  animateTo: (target: Value) => void;
}

export function useAnimatedState<Value extends AnimatableValue>(
  initialValue: Value,
): AnimatedState<Value> {
  const animated = useSharedValue(initialValue);
  const [target, setTarget] = useState(initialValue);

  const animateTo = useCallback(
    (newTarget: Value) => {
      'worklet';
      const timing = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.quad) };
      animated.set(withTiming(newTarget, timing));
      scheduleOnRN(setTarget, newTarget);
    },
    [animated],
  );

  return { animated, target, animateTo };
}
