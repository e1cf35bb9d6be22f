/** `right`, `wrong`, or `near` for one step off on a scale, which scores nothing. */
export function verdictOf({ guess, answer, correct }) {
  if (correct) return 'right';
  return typeof answer === 'number' && Math.abs(answer - guess) === 1 ? 'near' : 'wrong';
}

export const VERDICTS = {
  right: { icon: 'checkmark-circle', tone: 'success', haptic: 'success' },
  near: { icon: 'contrast', tone: 'flower', haptic: 'medium' },
  wrong: { icon: 'close-circle', tone: 'muted', haptic: 'soft' },
};
