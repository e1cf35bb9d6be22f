import { useState } from 'react';
import { describeIssue } from '../../i18n/index.js';

/**
 * A form's values, checked by a zod schema. Errors show from the first attempt to submit, and
 * from then on follow the typing.
 */
export function useForm(schema, initialValues) {
  const [start, setStart] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [attempted, setAttempted] = useState(false);
  const result = schema.safeParse(values);

  const set = (name, value) => setValues((current) => ({ ...current, [name]: value }));

  const issueOf = (name) => result.error?.issues.find(({ path }) => path[0] === name);

  function errorOf(name) {
    const issue = attempted && issueOf(name);
    return issue ? describeIssue(issue) : undefined;
  }

  return {
    values,
    set,
    errorOf,
    isValid: result.success,
    isDirty: JSON.stringify(values) !== JSON.stringify(start),
    /** Props for a `TextField`. */
    field: (name) => ({
      value: values[name],
      error: errorOf(name),
      onChangeText: (text) => set(name, text),
    }),
    /** Props for a `ChipGroup`. */
    choice: (name) => ({
      value: values[name],
      error: errorOf(name),
      onChange: (value) => set(name, value),
    }),
    /** Whether the named fields are valid, for a form in steps. If not, the errors show. */
    check(names) {
      const hasIssues = names.some(issueOf);
      setAttempted(hasIssues);
      return !hasIssues;
    },
    /** A press handler that calls `onValid` with the cleaned values, or shows the errors. */
    submit: (onValid) => () => {
      setAttempted(!result.success);
      return result.success ? onValid(result.data) : undefined;
    },
    reset(nextValues = initialValues) {
      setStart(nextValues);
      setValues(nextValues);
      setAttempted(false);
    },
  };
}
