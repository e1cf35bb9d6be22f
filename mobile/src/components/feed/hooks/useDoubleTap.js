import { useEffect, useRef } from 'react';

const DOUBLE_TAP_GAP = 300;

/** A press handler that tells one tap from two. */
export function useDoubleTap({ onSingle, onDouble }) {
  const waiting = useRef(null);
  useEffect(() => () => clearTimeout(waiting.current), []);

  return (...args) => {
    const isSecond = waiting.current !== null;
    clearTimeout(waiting.current);
    waiting.current = null;
    if (isSecond) return onDouble();
    waiting.current = setTimeout(() => {
      waiting.current = null;
      onSingle(...args);
    }, DOUBLE_TAP_GAP);
    return undefined;
  };
}
