const PASSED_OVER = -1;

/**
 * A choice, as `{ [optionId]: weights }`. An option names the patterns that its words speak for,
 * and counts -1 for each of the question's other patterns.
 */
export function choice(area, id, weightsByOption, { active = true } = {}) {
  const patternIds = Object.values(weightsByOption).flatMap(Object.keys);
  const passedOver = Object.fromEntries(patternIds.map((patternId) => [patternId, PASSED_OVER]));
  const options = Object.entries(weightsByOption).map(([optionId, weights]) => ({
    id: optionId,
    weights: { ...passedOver, ...weights },
  }));
  return { id, area, type: 'choice', options, active };
}

/** A statement to agree with from 1 to 5. The weights are those of agreeing. */
export function scale(area, id, weights, { active = true } = {}) {
  return { id, area, type: 'scale', options: [{ id: 'agree', weights }], active };
}
