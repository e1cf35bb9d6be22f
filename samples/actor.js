import { MINUTE } from '#core/time.js';
import { Refusal } from '../backend/app/errors.js';
import { contextOf, transact } from '../backend/app/services/context.js';
import { openSession } from '../backend/app/services/sessions.js';

const SIGN_IN_AGAIN_AFTER = 30 * MINUTE;

/** A sample member's hands: `get`, `post`, `put`, `delete` and `upload` call the public API. */
export function createActor(app, user) {
  let signIn;

  async function token() {
    const ctx = contextOf(app.parts);
    if (!signIn || ctx.now > signIn.at + SIGN_IN_AGAIN_AFTER) {
      signIn = { at: ctx.now, session: transact(ctx, (tx) => openSession(tx, user)) };
    }
    return (await signIn.session).token;
  }

  const call = (method) => async (url, payload) => {
    const headers = { authorization: `Bearer ${await token()}` };
    const response = await app.inject({ method, url, payload, headers });
    const reply = response.json();
    if (reply.error) throw new Refusal(response.statusCode, reply.error.code, reply.error.message);
    return reply;
  };

  return {
    id: user.id,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
    upload(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'picture.jpg');
      return call('POST')('/media', form);
    },
  };
}
