import { randomUUID } from 'node:crypto';
import { pick } from '../chance.js';

const GREETINGS = [
  'Hello! I am a sample member, so my small talk is limited. My guessing is not: try the dice.',
  'Hi! Fair warning, I am a sample member. I do play a good round of Guess, though.',
];

const REPLIES = {
  photo: ['Oh, I like that one.', 'Now I want to hear the story behind that photo.'],
  game: ['That round said a lot about both of us.', 'I want a rematch.'],
  question: [
    'Good question. You first!',
    'Ask me that in a game and you will get the long answer.',
    'It depends on the day. What would you say?',
  ],
  other: [
    'Tell me more.',
    'That made me smile.',
    'I was thinking the same thing.',
    'What was the best part of your day?',
    'Which question did you find hardest to answer?',
  ],
};

function subjectOf({ hasPhoto, gameId, text }) {
  if (hasPhoto) return 'photo';
  if (gameId) return 'game';
  return text.includes('?') ? 'question' : 'other';
}

async function reply(actor, path) {
  const { items } = await actor.get(`${path}/messages`);
  const [last] = items;
  if (!last || last.senderId === actor.id) return;
  const hasSpoken = items.some(({ senderId }) => senderId === actor.id);
  const text = pick(Math.random, hasSpoken ? REPLIES[subjectOf(last)] : GREETINGS);
  await actor.post(`${path}/messages`, { clientId: randomUUID(), text });
}

export const onLive = {
  async 'notification:new'(actor, { kind, target }, cast) {
    if (kind !== 'message') return;
    const path = `/conversations/${target.id}`;
    const { member, unreadCount, lastMessage } = await actor.get(path);
    if (unreadCount === 0 || cast.isSample(member.id)) return;
    await actor.put(`${path}/read`, { messageId: lastMessage.id });
    cast.later(() => reply(actor, path));
  },
};
