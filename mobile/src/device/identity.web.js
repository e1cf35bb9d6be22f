import { AUTHORIZE_URLS } from './identityProviders';
import { randomId } from './randomId';

const ATTEMPT = 'signInAttempt';

// Apple answers in the fragment only when no scope is asked for.
const ASKS = {
  apple: { response_type: 'code id_token' },
  google: { response_type: 'id_token', scope: 'openid email' },
};

/** Leaves for the provider's page, which sends the browser back with the token in the fragment. */
export async function askForIdentity(provider, { clientId, nonce }) {
  const state = randomId();
  window.sessionStorage.setItem(ATTEMPT, JSON.stringify({ provider, nonce, state }));
  const query = new URLSearchParams({
    ...ASKS[provider],
    response_mode: 'fragment',
    client_id: clientId,
    redirect_uri: `${window.location.origin}/app/`,
    nonce,
    state,
  });
  window.location.assign(`${AUTHORIZE_URLS[provider]}?${query}`);
  return null;
}

// Read before navigation starts, and wiped from the address bar and the history at once.
const answer = new URLSearchParams(window.location.hash.slice(1));
if (answer.has('state')) window.history.replaceState(null, '', window.location.pathname);

/** `{ provider, identityToken, nonce }`, once, if this page load answers an attempt begun in this tab. */
export function takeReturnedIdentity() {
  const { provider, nonce, state } = JSON.parse(window.sessionStorage.getItem(ATTEMPT) ?? '{}');
  window.sessionStorage.removeItem(ATTEMPT);
  const identityToken = answer.get('id_token');
  return identityToken && answer.get('state') === state ? { provider, identityToken, nonce } : null;
}
