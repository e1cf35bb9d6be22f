import { memberOf } from './members';

export const messageOf = (seq, fields) => ({
  id: `message-${seq}`,
  conversationId: 'chat',
  seq,
  clientId: `client-${seq}`,
  senderId: 'bea',
  text: `Message ${seq}`,
  hasPhoto: false,
  photoUrl: null,
  gameId: null,
  status: 'sent',
  createdAt: new Date().toISOString(),
  ...fields,
});

export const conversationOf = (fields) => ({
  id: 'chat',
  member: memberOf('bea'),
  memberHidden: false,
  unreadCount: 0,
  readOnly: false,
  lastMessage: null,
  activeAt: new Date().toISOString(),
  ...fields,
});

/** Has a fake server's socket answer each `message:send` with that message. Returns those stored. */
export function echoMessages(server, stored = []) {
  server.onFrame = ({ event, data }) => {
    if (event !== 'message:send') return;
    const find = () => stored.find(({ clientId }) => clientId === data.clientId);
    if (!find()) stored.unshift(messageOf(stored.length + 1, { ...data, senderId: 'me' }));
    server.emit('message:new', find());
  };
  return stored;
}
