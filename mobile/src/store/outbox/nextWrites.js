import { writeKinds } from './writeKinds';

/** The writes whose turn it is: the oldest for each target, and urgent ones before all others. */
export function nextWrites(writes) {
  const waiting = writes.filter(({ kind, error }) => !error && writeKinds.has(kind));
  const urgent = waiting.filter(({ kind }) => writeKinds.get(kind).urgent);
  const oldestByTarget = new Map();
  for (const write of urgent.length > 0 ? urgent : waiting) {
    if (!oldestByTarget.has(write.target)) oldestByTarget.set(write.target, write);
  }
  return [...oldestByTarget.values()];
}
