import { useQuestionsQuery } from '../../../store/answers.js';

/** Looks a question up by id. For parts of a game's screen, which waits for the catalogue. */
export function useCatalogue() {
  const { items } = useQuestionsQuery().data;
  return (questionId) => items.find(({ id }) => id === questionId);
}
