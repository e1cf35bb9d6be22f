import { orNotFound } from '../../errors.js';
import { findGame, pageGames } from '../../models/games.js';
import { loadMembers } from '../members.js';
import { presentGame } from './present.js';

/** The stored game, frozen answers and all. Only `presentGame` may turn it into a reply. */
export const visibleGame = async ({ db, viewer }, id) =>
  orNotFound(await findGame(db, viewer.id, id));

async function presentGames(ctx, games) {
  const members = await loadMembers(
    ctx,
    games.map((game) => game.otherId),
  );
  return games
    .filter((game) => members.has(game.otherId))
    .map((game) => presentGame(ctx, game, members.get(game.otherId)));
}

export async function showGame(ctx, id) {
  const [game] = await presentGames(ctx, [await visibleGame(ctx, id)]);
  return orNotFound(game);
}

export async function listGames(ctx, filter) {
  const page = await pageGames(ctx.db, ctx.viewer.id, ctx.now, filter);
  return { ...page, items: await presentGames(ctx, page.items) };
}
