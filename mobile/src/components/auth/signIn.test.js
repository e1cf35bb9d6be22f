import { fakeServer, openApp, refusal, sessionOf } from '../../../tests/fakeServer.js';
import { screen } from '@testing-library/react-native';
import { accountOf } from '../../../tests/members.js';
import { openWholeApp, tap, type } from '../../../tests/wholeApp.js';

async function openSignedOut(routes) {
  const server = fakeServer({ 'POST /auth/email/request': {}, ...routes });
  openWholeApp(await openApp());
  return server;
}

test('a mistyped address is explained and never sent', async () => {
  const server = await openSignedOut();
  await type('E-mail', 'ada@example');
  await tap('Send me a code');
  expect(await screen.findByText('Enter an e-mail address like name@example.com.')).toBeVisible();
  expect(server.sent('POST')).toEqual([]);
});

test('a wrong code is explained, and the right one leads a newcomer to onboarding', async () => {
  const server = await openSignedOut({
    'POST /auth/email/verify': ({ body }) =>
      body.code === '123456' ? sessionOf('me') : refusal(401, 'wrongCode'),
    'GET /users/me': accountOf({ onboarded: false }),
  });
  await type('E-mail', ' Ada@Example.com ');
  await tap('Send me a code');
  await type('Code', '654321');
  expect(await screen.findByText('That code is not right. Check the newest e-mail.')).toBeVisible();
  await type('Code', '654321 ');
  expect(server.sent('POST /auth/email/verify')).toHaveLength(1);

  await type('Code', '123 456');
  expect(await screen.findByText('First, the basics')).toBeVisible();
  expect(server.sent('POST /auth/email/request')[0].body).toEqual({
    email: 'ada@example.com',
    language: 'en',
  });
});
