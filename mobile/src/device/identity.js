import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { AUTHORIZE_URLS } from './identityProviders';

const GOOGLE = {
  authorizationEndpoint: AUTHORIZE_URLS.google,
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

async function askApple({ nonce }) {
  try {
    const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
    return (await AppleAuthentication.signInAsync({ nonce, requestedScopes })).identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Google gives an installed app a code, which PKCE lets it trade without a secret. */
async function askGoogle({ clientId, nonce }) {
  const redirectUri = `${Constants.expoConfig.ios.bundleIdentifier}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });
  const { type, params, error } = await request.promptAsync(GOOGLE);
  if (error && params.error !== 'access_denied') throw error;
  if (type !== 'success') return null;
  const extraParams = { code_verifier: request.codeVerifier };
  return (
    await exchangeCodeAsync({ clientId, redirectUri, code: params.code, extraParams }, GOOGLE)
  ).idToken;
}

/** The provider's identity token for this nonce, or null when the member backs out. */
export const askForIdentity = (provider, request) =>
  provider === 'apple' ? askApple(request) : askGoogle(request);

/** A phone never leaves the app to sign in, so nothing comes back at a start. */
export const takeReturnedIdentity = () => null;
