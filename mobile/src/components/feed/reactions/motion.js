/** How long a bloom or a heartbeat lasts, with its last spark. */
export const FLOURISH_TIME = 950;

export const scaled = (scale, more) => ({ transform: [{ scale }], ...more });

/** A style for an `Animated.View` that plays `keyframes` once, without work on the main thread. */
export const play = (keyframes, duration, delay = 0) => ({
  animationName: keyframes,
  animationDuration: duration,
  animationDelay: delay,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
});

/** Fills the parent, and lets taps through. */
export const LAYER = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
};
