import { fakeServer, page, refusal, signedInStore } from '../../../tests/fakeServer.js';
import { screen, waitFor } from '@testing-library/react-native';
import { accountOf } from '../../../tests/members.js';
import { openWholeApp, tap } from '../../../tests/wholeApp.js';
import { saveJsonFile } from '../../device/saveFile.js';

jest.mock('../../device/saveFile.js', () => ({ saveJsonFile: jest.fn(async () => {}) }));

async function openSettings(routes) {
  const server = fakeServer({ 'GET /discover': page([]), 'PATCH /preferences': {}, ...routes });
  openWholeApp(await signedInStore());
  await tap('My profile');
  await tap('Settings');
  await screen.findByText('What others see');
  return server;
}

test('a switch sends only its own change', async () => {
  const server = await openSettings();
  await tap('Show distance', 'switch');
  await waitFor(() => expect(server.sent('PATCH /preferences')).toHaveLength(1));
  expect(server.sent('PATCH /preferences')[0].body).toEqual({ showDistance: false });
  expect(screen.getByRole('switch', { name: 'Show distance' })).not.toBeChecked();
});

test('the language changes at once', async () => {
  await openSettings();
  await tap('Español', 'radio');
  expect(await screen.findByText('Lo que ven los demás')).toBeVisible();
});

test.each([
  ['member', 0],
  ['moderator', 1],
])('a %s sees the Moderation row %i times', async (role, times) => {
  await openSettings({ 'GET /users/me': accountOf({ role }) });
  expect(screen.queryAllByText('Moderation')).toHaveLength(times);
});

test('the export is handed over as a file', async () => {
  await openSettings({ 'GET /account/export': { bio: 'Tide tables' } });
  await tap('Download my data');
  await waitFor(() =>
    expect(saveJsonFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.json$/),
      expect.stringContaining('Tide tables'),
    ),
  );
});

test('a deletion that fails says so and signs nobody out', async () => {
  const server = await openSettings({ 'DELETE /account': refusal(500, 'serverError') });
  await tap('Delete account');
  expect(server.sent('DELETE')).toEqual([]);
  await tap('Delete for good');
  expect(await screen.findByText('Something went wrong, try again.')).toBeOnTheScreen();
  expect(screen.getByText('What others see')).toBeOnTheScreen();
});
