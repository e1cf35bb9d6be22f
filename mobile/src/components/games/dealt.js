import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from './hooks/useEntrance.js';

/** Slides its children in like a dealt card. Give it a `key` to deal the next. */
export function Dealt({ style, children }) {
  const progress = useEntrance();
  const motion = useAnimatedStyle(() => {
    const away = 1 - progress.get();
    return { transform: [{ translateX: 56 * away }, { rotate: `${3 * away}deg` }] };
  });
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
