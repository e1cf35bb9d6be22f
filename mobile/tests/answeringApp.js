import { fakeServer } from './fakeServer.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { fakeQuestions } from './fakeQuestions.js';
import { renderSignedIn } from './renderSignedIn.js';

export const goTo = (...route) => act(() => navigationRef.navigate(...route));

export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
};

/** Picks the option at `place` of the question on show, once that is `question`, and submits it. */
export async function submitAnswer(question, place = 0) {
  await screen.findByText(question.prompt);
  fireEvent.press(screen.getAllByRole('radio')[place]);
  await press('Submit');
}

/** The whole app, signed in, on the screen `route`, with the questions of `fakeQuestions`. */
export async function openAnsweringApp(route, options) {
  const questions = fakeQuestions(options);
  const server = fakeServer(questions.routes);
  await renderSignedIn(route);
  return { server, questions };
}
