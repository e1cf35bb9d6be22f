import { answerList } from '#core/schemas/answers.js';
import { preferences } from '#core/schemas/preferences.js';
import { reportInput } from '#core/schemas/safety.js';
import { ownAccount } from '#core/schemas/users.js';
import { toIso } from '#core/time.js';
import { findDevices } from '../../models/devices.js';
import { findPassedIds } from '../../models/passes.js';
import { findReports } from '../../models/reports.js';
import { listOwnAnswers, presentPatternProfile } from '../answers.js';
import { listBlocked } from '../blocks.js';
import { listConnections } from '../connections.js';
import { exportFeed } from '../feedExport.js';
import { listGames } from '../games/games.js';
import { exportMessages } from '../messages.js';
import { presentOwnAccount } from '../profiles.js';

async function allPages(readPage) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const named = ({ id, displayName }) => ({ id, displayName });

/** The viewer's data, read through the services that serve them, so it holds nothing they may not see. */
export async function exportAccount(ctx) {
  const { db, viewer, now } = ctx;
  const connections = await allPages((cursor) => listConnections(ctx, { cursor }));
  const games = await allPages((cursor) => listGames(ctx, { cursor }));
  const reports = await findReports(db, { reporterId: viewer.id });
  return {
    exportedAt: toIso(now),
    account: ownAccount.parse(presentOwnAccount(ctx)),
    preferences: preferences.parse(viewer),
    answers: answerList.parse(await listOwnAnswers(ctx)).items,
    patternProfile: presentPatternProfile(viewer),
    connections: connections.map((connection) => ({
      ...connection,
      member: named(connection.member),
    })),
    blocked: (await allPages((cursor) => listBlocked(ctx, cursor))).map(named),
    passedIds: await findPassedIds(db, viewer.id),
    games: games.map(({ member, ...game }) => ({ ...game, playedWith: member.displayName })),
    ...(await exportFeed(ctx)),
    messages: await exportMessages(ctx),
    reports: reports.map((report) => reportInput.parse(report)),
    devices: await findDevices(db, viewer.id),
  };
}
