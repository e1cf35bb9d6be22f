import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { bank } from '../../app/bank/index.js';
import { answerAt, connect, photoForm, plainPhoto } from '../support/client.js';
import { share } from '../support/posts.js';
import { openSocket } from '../support/socket.js';

const RETRY_AFTER_MS = 25;
const PAUSE_MS = 10;

/**
 * Each writer makes its write number `n`, and `read` gives the numbers that a server has, in order.
 * A write that is sent again carries the same id, as one from the app's outbox does.
 */
async function createWriters(server) {
  const [ana, ben, cai] = await Promise.all([server.join(), server.join(), server.join()]);
  const chats = [await connect(ana, ben), await connect(ben, cai), await connect(cai, ana)];
  const [byRequest, bySocket, withPhotos] = chats.map(({ conversationId }) => conversationId);
  const messagesOf = (id) => `/conversations/${id}/messages`;
  const post = `/posts/${(await share(ana)).id}`;
  const photo = await plainPhoto().jpeg().toBuffer();
  const numbers = (items) => items.map(({ text }) => Number(text)).sort((a, b) => a - b);
  let socket;

  const send = async (member, ...request) => {
    const { status, body } = await server.as(member).send(...request);
    if (status >= 400) throw Object.assign(new Error(body.error.code), { status });
    return body;
  };

  /** Other writes, with no number to find again, ahead of a comment. */
  async function answerAndReact(n) {
    const question = bank.questions[n % 10];
    await send(cai, 'PUT', `/answers/${question.id}`, answerAt(question, n % 3));
    await send(cai, n % 2 ? 'PUT' : 'DELETE', `${post}/reactions/flower`);
  }

  return {
    messages: {
      write: (n, clientId) => send(ana, 'POST', messagesOf(byRequest), { clientId, text: `${n}` }),
      read: async (at) => numbers(await at.as(ben).all(messagesOf(byRequest))),
    },
    frames: {
      async write(n, clientId) {
        if (socket?.wire.readyState !== 1) socket = await openSocket(server.address, ben);
        const { code, status } = await socket.say(bySocket, `${n}`, { clientId });
        if (code) throw Object.assign(new Error(code), { status });
      },
      read: async (at) => numbers(await at.as(cai).all(messagesOf(bySocket))),
    },
    photos: {
      async write(n, clientId) {
        const once = { 'idempotency-key': clientId };
        const { key } = await send(cai, 'POST', '/media', photoForm(photo), once);
        await send(cai, 'POST', messagesOf(withPhotos), { clientId, text: `${n}`, mediaKey: key });
      },
      async read(at) {
        const messages = await at.as(ana).all(messagesOf(withPhotos));
        for (const { photoUrl } of messages) {
          expect((await at.as(ana).get(photoUrl)).subarray(-2).toString('hex')).toBe('ffd9');
        }
        return numbers(messages);
      },
    },
    comments: {
      async write(n, key) {
        await answerAndReact(n);
        await send(cai, 'POST', `${post}/comments`, { text: `${n}` }, { 'idempotency-key': key });
      },
      async read(at) {
        const comments = await at.as(ana).all(`${post}/comments`);
        const { commentCount, reactions } = await at.as(ana).get(post);
        expect(commentCount).toBe(comments.length);
        expect(reactions.flower).toBe(
          (await at.as(ana).all(`${post}/reactions?kind=flower`)).length,
        );
        return numbers(comments);
      },
    },
  };
}

const upTo = (count) => Array.from({ length: count }, (_, n) => n);

/** Keeps mixed writes going against `server`, sending each again until it is acknowledged. */
export async function startLoad(server, whenDone) {
  const writers = Object.entries(await createWriters(server));
  const acknowledged = Object.fromEntries(writers.map(([name]) => [name, 0]));
  /** The error code of every 5xx. */
  const failures = [];
  let isStopping = false;
  let isAbandoned = false;
  let fault;
  whenDone(() => (isAbandoned = true));

  async function keepWriting([name, { write }]) {
    let id = randomUUID();
    while (!isAbandoned && !fault) {
      try {
        await write(acknowledged[name], id);
        acknowledged[name] += 1;
        if (isStopping) return;
        id = randomUUID();
        await sleep(PAUSE_MS);
      } catch (error) {
        if (error.status < 500) fault = error;
        if (error.status >= 500) failures.push(error.message);
        await sleep(RETRY_AFTER_MS);
      }
    }
  }
  const running = Promise.all(writers.map(keepWriting));

  return {
    failures,
    counts: () => ({ ...acknowledged }),

    /** Resolves once every writer has had `more` further writes acknowledged. */
    async progress(more = 1) {
      const before = { ...acknowledged };
      while (writers.some(([name]) => acknowledged[name] < before[name] + more)) {
        if (fault || isAbandoned) throw fault ?? new Error('The test is over.');
        await sleep(5);
      }
    },

    async stop() {
      isStopping = true;
      await running;
      if (fault) throw fault;
    },

    /** Checks that a server has each writer's writes from the first on, once each; counts them. */
    async countStored(at = server) {
      const stored = {};
      for (const [name, { read }] of writers) {
        const found = await read(at);
        expect(found, name).toEqual(upTo(found.length));
        stored[name] = found.length;
      }
      return stored;
    },
  };
}
