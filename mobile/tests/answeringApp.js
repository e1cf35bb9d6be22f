import { fakeServer } from './fakeServer.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeQuestions } from './fakeQuestions.js';
import { renderSignedIn, tap } from './wholeApp.js';

/** Picks the option at `place` of the question on show, once that is `question`, and submits it. */
export async function submitAnswer(question, place = 0) {
  await screen.findByText(question.prompt);
  fireEvent.press(screen.getAllByRole('radio')[place]);
  await tap('Submit');
}

/** The whole app, signed in, on the screen `route`, with the questions of `fakeQuestions`. */
export async function openAnsweringApp(route, options) {
  const questions = fakeQuestions(options);
  const server = fakeServer(questions.routes);
  await renderSignedIn(route);
  return { server, questions };
}
