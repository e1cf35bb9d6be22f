import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { session as sessionSchema } from '#core/schemas/auth.js';
import { SECOND } from '#core/time.js';
import { eraseTraces } from '../device/traces';
import { defineAction } from './actions';
import { createMember } from './createMember';
import { restoreDeviceLanguage } from './deviceLanguage';
import { request } from './request';
import { deleteSavedSession, readSavedSession, saveSession } from './savedSession';
import { selectUserId, sessionClosed, sessionOpened } from './sessionSlice';

const openSession = (session) => async (dispatch, _getState, services) => {
  services.member?.stop();
  services.member = createMember(services.store, session.userId);
  await services.member.restore();
  dispatch(sessionOpened(session));
  services.member.start();
};

/** Picks up where the last run stopped, from the device alone. */
export const restoreSession = () => async (dispatch) => {
  // A keychain restored onto another phone cannot be read; signing in again replaces it.
  const reading = readSavedSession().catch(() => null);
  const [session] = await Promise.all([reading, dispatch(restoreDeviceLanguage())]);
  await dispatch(session ? openSession(session) : sessionClosed());
};

/** Takes the reply of any of the sign-in routes. */
export const signIn = (session) => async (dispatch) => {
  await saveSession(session);
  await dispatch(openSession(session));
};

/** Ends the session here, and deletes all that the device holds of the member. */
export const forgetMember =
  () =>
  async (dispatch, _getState, { member }) => {
    dispatch(sessionClosed());
    await Promise.all([deleteSavedSession(), member.wipe(), eraseTraces()]);
  };

export const signOut = () => async (dispatch) => {
  const telling = request({ method: 'POST', url: '/auth/sign-out', timeout: 3 * SECOND });
  // Signing out must work offline too; the tokens are deleted either way.
  await dispatch(telling).catch(() => {});
  await dispatch(forgetMember());
};

export const useRequestCode = defineAction('requestCode', {
  request: (data) => ({ url: '/auth/email/request', data }),
});

export const useVerifyCode = defineAction('verifyCode', {
  request: (data) => ({ url: '/auth/email/verify', data }),
  schema: sessionSchema,
  onDone: (_data, { reply, dispatch }) => dispatch(signIn(reply)),
});

export function useSession() {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  return useMemo(
    () => ({
      userId,
      isSignedIn: userId !== null,
      signOut: () => dispatch(signOut()),
    }),
    [dispatch, userId],
  );
}
