import { bank } from '../../app/bank/index.js';
import { sendMessage } from '../support/chat.js';
import { connect, PROFILE } from '../support/client.js';
import { playRound, startRound } from '../support/games.js';
import { changeStanding, comment, react, share } from '../support/posts.js';

/** Who calls. The blocked, suspended and deleted were the owner's connection until then. */
export const ROLES = ['stranger', 'connection', 'blocked', 'suspended', 'deleted', 'signedOut'];

const BECOME = {
  blocked: ({ owner, caller }) => owner.put(`/blocks/${caller.id}`),
  suspended: ({ server, caller }) =>
    changeStanding(server, caller, { status: 'suspended', suspensionReason: 'spam' }),
  deleted: ({ caller }) => caller.delete('/account'),
};

export const takeRole = (scene, role) => BECOME[role]?.(scene);

/** What only the owner may ever be told, as it would stand in a reply. */
export const secretsOf = ({ email }) => [email, '1987-11-23', '"lat":47.13', '"lng":9.51'];

/**
 * An owner, a caller, and makers of the owner's things. What takes two people is made with
 * `friend`, who is the caller unless that is a stranger. `connected: false` leaves them apart.
 */
export async function createScene(server, role, { connected = true, answers = 0 } = {}) {
  const [owner, caller] = await Promise.all([
    server.join({ answers, birthDate: '1987-11-23', location: { lat: 47.13, lng: 9.51 } }),
    server.join({ answers }),
  ]);
  const friend = role === 'stranger' ? await server.join({ answers }) : caller;
  const link = connected && (await connect(friend, owner));

  async function post() {
    const made = await share(owner, 'For connections', { audience: 'connections' });
    await react(friend, made);
    return made;
  }

  return {
    server,
    owner,
    caller,
    friend,
    ...link,
    post,
    comment: async () => comment(owner, await post()),
    message: () => sendMessage(owner, link.conversationId, 'Hello'),
    request: () => owner.post('/connections', { userId: friend.id }),
    openRound: () => startRound(friend, owner),
    guessedRound: () => playRound(owner, friend, 3),
    ask: () => owner.post('/games', { mode: 'ask', partnerId: friend.id, customQuestion: 'Why?' }),

    /** The link that the friend was given to a photo of the owner's, or else the owner's key alone. */
    async photoLink() {
      const { key } = await owner.upload();
      await owner.put('/users/me', { ...PROFILE, birthDate: '1987-11-23', photoKeys: [key] });
      const { photoUrl } = await friend.get(`/users/${owner.id}`);
      const hasLink = role !== 'stranger' && role !== 'signedOut';
      return hasLink ? photoUrl : `/media/${key}`;
    },

    question: bank.questions.find(({ type }) => type === 'scale'),
  };
}
