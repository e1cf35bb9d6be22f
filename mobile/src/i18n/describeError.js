import { i18n } from './i18n.js';

/** A sentence for `{ code, values }`, from `errors.json` or any feature's `errors` section. */
export function describeError(error) {
  const code = error?.code;
  const keys = [`errors:${code}`, ...i18n.options.ns.map((ns) => `${ns}:errors.${code}`)];
  return i18n.t([...keys, 'errors:unknown'], { replace: error?.values ?? {} });
}

/** A sentence for a zod issue. One with no code of ours is a choice that was left open. */
export const describeIssue = (issue) => describeError(issue.params ?? { code: 'chooseAnOption' });
