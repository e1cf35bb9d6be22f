import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FLOURISH_TIME } from '../reactions/motion.js';

/**
 * True for a moment after a post's reaction turns on. A list reuses a card for another post,
 * which is no such moment.
 */
export function useFlourish(postId, isOn) {
  const isStill = useReducedMotion();
  const [last, setLast] = useState({ postId, isOn, isPlaying: false });
  if (last.postId !== postId || last.isOn !== isOn) {
    setLast({ postId, isOn, isPlaying: isOn && last.postId === postId && !isStill });
  }

  useEffect(() => {
    if (!last.isPlaying) return undefined;
    const timer = setTimeout(() => setLast({ ...last, isPlaying: false }), FLOURISH_TIME);
    return () => clearTimeout(timer);
  }, [last]);

  return last.isPlaying;
}
