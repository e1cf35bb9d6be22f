import { useState } from 'react';

/**
 * The questions shown on this visit, and the member's place among them. The server reorders
 * `upcoming` after every answer; a question once shown stays put, so that none is swapped mid-read.
 */
export function useQuestionTrail(upcoming) {
  const [{ shown, place }, setTrail] = useState({ shown: upcoming.slice(0, 1), place: 0 });
  const question = shown[place];

  function forward() {
    const next = shown[place + 1]
      ? []
      : upcoming.filter(({ id }) => id !== question.id).slice(0, 1);
    setTrail({ shown: [...shown, ...next], place: place + 1 });
  }

  const back = () => setTrail({ shown, place: place - 1 });

  return { question, forward, back: place > 0 ? back : null };
}
