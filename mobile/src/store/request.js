import { session as sessionSchema } from '#core/schemas/auth.js';
import { isTemporary, SIGNED_OUT } from './failure';
import { send } from './http';
import { deleteSavedSession, readSavedSession, saveSession } from './savedSession';
import { selectSession, sessionClosed, sessionRenewed } from './sessionSlice';

async function fetchRenewal(refused) {
  // Another browser tab may have renewed already, and reusing a refresh token ends the sign-in.
  const saved = await readSavedSession();
  if (saved?.userId === refused.userId && saved.refreshToken !== refused.refreshToken) return saved;
  const data = { refreshToken: refused.refreshToken };
  return send({ method: 'POST', url: '/auth/refresh', data, schema: sessionSchema });
}

const renew = (refused) => async (dispatch, getState) => {
  const isCurrent = () => selectSession(getState()) === refused;
  try {
    const renewed = await fetchRenewal(refused);
    if (!isCurrent()) return;
    dispatch(sessionRenewed(renewed));
    await saveSession(renewed);
  } catch (error) {
    if (error.status !== 401 && (!error.status || isTemporary(error))) throw error;
    if (!isCurrent()) return;
    dispatch(sessionClosed());
    await deleteSavedSession();
  }
};

const renewals = new WeakMap();

/**
 * Gives the session that follows one whose token was refused. All who were refused share one
 * refresh. Only the server's refusal of that refresh signs the member out.
 */
export const renewSession = (refused) => async (dispatch, getState) => {
  if (selectSession(getState()) === refused && !renewals.has(refused)) {
    const renewal = dispatch(renew(refused)).finally(() => renewals.delete(refused));
    renewals.set(refused, renewal);
  }
  await renewals.get(refused);
  const session = selectSession(getState());
  if (session?.userId !== refused.userId) throw SIGNED_OUT;
  return session;
};

/** Sends `{ method, url, params, data, schema }` as the signed-in member, if there is one. */
export const request =
  (spec) =>
  async (dispatch, getState, { reachability }) => {
    const session = selectSession(getState());
    const sendAs = (sender) => reachability.watch(send({ ...spec, token: sender?.token }));
    try {
      return await sendAs(session);
    } catch (error) {
      if (error.status !== 401 || !session) throw error;
      return sendAs(await dispatch(renewSession(session)));
    }
  };
