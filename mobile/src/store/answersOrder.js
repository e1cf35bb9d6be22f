/**
 * The unanswered questions in the order to ask them. The server names only the next 20, so a long
 * spell offline goes on through the catalogue. Skips that it has not heard of yet come last.
 */
export function upcomingQuestions({ catalogue, next, answers, skippedIds }) {
  const open = new Map(
    [...next, ...catalogue]
      .filter(({ id, active }) => active && !answers[id])
      .map((each) => [each.id, each]),
  );
  for (const id of skippedIds) {
    const question = open.get(id);
    if (open.delete(id)) open.set(id, question);
  }
  return [...open.values()];
}
