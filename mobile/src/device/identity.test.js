import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { askForIdentity } from './identity';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn(), exchangeCodeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'org.example.app' } },
}));

const request = { clientId: 'client', nonce: 'nonce' };

const googleAnswers = (result) =>
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => result,
  }));

test("Apple is given the server's nonce, and backing out is no error", async () => {
  AppleAuthentication.signInAsync.mockResolvedValueOnce({ identityToken: 'token' });
  expect(await askForIdentity('apple', request)).toBe('token');
  expect(AppleAuthentication.signInAsync).toHaveBeenCalledWith({
    nonce: 'nonce',
    requestedScopes: [1],
  });

  AppleAuthentication.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askForIdentity('apple', request)).toBeNull();
});

test("Google is given the server's nonce, and its code is traded with the verifier", async () => {
  googleAnswers({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockResolvedValueOnce({ idToken: 'token' });
  expect(await askForIdentity('google', request)).toBe('token');
  expect(AuthRequest.mock.lastCall[0]).toMatchObject({
    redirectUri: 'org.example.app:/oauthredirect',
    extraParams: { nonce: 'nonce' },
  });
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

test('backing out of Google is no error, and a failure is one', async () => {
  googleAnswers({ type: 'dismiss' });
  expect(await askForIdentity('google', request)).toBeNull();
  googleAnswers({
    type: 'error',
    params: { error: 'invalid_client' },
    error: new Error('Bad client'),
  });
  await expect(askForIdentity('google', request)).rejects.toThrow('Bad client');
});
