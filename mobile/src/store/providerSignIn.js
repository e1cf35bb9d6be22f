import { nonceReply, session } from '#core/schemas/auth.js';
import { about } from '#core/schemas/service.js';
import { askForIdentity, takeReturnedIdentity } from '../device/identity';
import { clientIdFor, PROVIDER_NAMES } from '../device/identityProviders';
import { request } from './request';
import { signIn } from './session';

const prove =
  ({ provider, ...data }) =>
  async (dispatch) =>
    dispatch(
      signIn(
        await dispatch(
          request({ method: 'POST', url: `/auth/${provider}`, data, schema: session }),
        ),
      ),
    );

/** Signs in with `apple` or `google`. Resolves without a session when the member backs out. */
export const signInWith = (provider) => async (dispatch) => {
  const clientId = clientIdFor(await dispatch(request({ url: '/about', schema: about })), provider);
  if (!clientId) throw { code: 'providerOff', values: { provider: PROVIDER_NAMES[provider] } };
  const { nonce } = await dispatch(
    request({ method: 'POST', url: '/auth/nonce', schema: nonceReply }),
  );
  const identityToken = await askForIdentity(provider, { clientId, nonce });
  if (identityToken) await dispatch(prove({ provider, identityToken, nonce }));
};

/** Finishes a sign-in for which the browser left the app. */
export const resumeSignIn = () => async (dispatch) => {
  const proof = takeReturnedIdentity();
  if (proof) await dispatch(prove(proof));
};
