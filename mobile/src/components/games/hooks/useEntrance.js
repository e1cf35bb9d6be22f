import { useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** A shared value that goes from 0 to 1 on mounting; at once when motion is reduced. */
export function useEntrance({ delay = 0, duration = 260 } = {}) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delay, withTiming(1, { duration, easing: Easing.out(Easing.cubic) })));
  }, [progress, delay, duration]);
  return progress;
}
