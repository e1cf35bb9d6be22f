/**
 * Each worded level with its lowest score. Simulated strangers with 80 answers have a median of 65,
 * a 90th percentile of 70 and a 99th of 73; with 20 answers, 60, 66 and 72.
 */
export const COMPATIBILITY_LEVELS = [
  { level: 'kindred', from: 75 },
  { level: 'veryAlike', from: 70 },
  { level: 'inTune', from: 65 },
  { level: 'commonGround', from: 60 },
  { level: 'different', from: 0 },
];

export const levelOf = (score) => COMPATIBILITY_LEVELS.find(({ from }) => score >= from).level;
