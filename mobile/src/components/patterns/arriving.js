import Animated, { FadeInDown } from 'react-native-reanimated';

const FIRST_BEAT = 600;
const BEAT = 350;

/** A part of the reveal, which rises into view on its `beat` once the emblem has appeared. */
export function Arriving({ beat = 0, ...props }) {
  return (
    <Animated.View entering={FadeInDown.delay(FIRST_BEAT + beat * BEAT).duration(450)} {...props} />
  );
}
