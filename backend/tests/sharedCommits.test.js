import { expect, test } from 'vitest';
import { notFound } from '../app/errors.js';
import { changeUser } from '../app/services/accounts.js';
import { createSharedCommits } from '../app/services/sharedCommits.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();

test('a refused write leaves no row and no event, and spares those beside it', async () => {
  const members = await Promise.all([1, 2, 3].map(() => server.join()));
  const transactAs = createSharedCommits(server.app.parts);
  const outcomes = await Promise.allSettled(
    members.map(({ id }, place) =>
      transactAs(id, async (ctx) => {
        await changeUser(ctx, ctx.viewer, { bio: 'Changed' });
        ctx.emit('tried', place);
        if (place === 1) throw notFound();
      }),
    ),
  );

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const accounts = await Promise.all(members.map((member) => member.get('/users/me')));
  expect(accounts.map(({ bio }) => bio)).toEqual(['Changed', '', 'Changed']);
  const events = server.db.selectFrom('changes').select('data').where('type', '=', 'tried');
  expect(await events.orderBy('data').execute()).toEqual([{ data: '0' }, { data: '2' }]);
});

test('more writes than fit one batch are all answered', async () => {
  const { id } = await server.join();
  const transactAs = createSharedCommits(server.app.parts);
  const numbers = [...Array(120).keys()];
  expect(await Promise.all(numbers.map((n) => transactAs(id, async () => n)))).toEqual(numbers);
});
