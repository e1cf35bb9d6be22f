const ROUTE_OF_TARGET = {
  conversation: ({ id }) => ['Conversation', { conversationId: id }],
  comment: ({ id, postId }) => ['Post', { postId, commentId: id }],
  post: ({ id }) => ['Post', { postId: id }],
  game: ({ id }) => ['Game', { gameId: id }],
  connection: () => [
    'Tabs',
    { screen: 'Chats', params: { section: 'connections' } },
    { pop: true },
  ],
};

/** The arguments of `navigate` that open a notification. Each screen says so if its target is gone. */
export function routeOf({ kind, target }) {
  if (kind === 'gameNudge') return ['Questions'];
  return target ? ROUTE_OF_TARGET[target.type](target) : ['Notifications'];
}

/** Whether `route` already shows what a notification would tell. */
export const isShownBy = (route, { kind, target }) =>
  (kind !== 'test' && route?.name === 'Notifications') ||
  (kind === 'message' && route?.params?.conversationId === target.id) ||
  (target?.type === 'game' && route?.name === 'Game' && route.params.gameId === target.id);

/** Whether `route` is where a notification leads, at whichever comment. */
export function isTargetOf(route, notification) {
  const [name, { screen = name, params, commentId: _anywhere, ...ids } = {}] =
    routeOf(notification);
  const wanted = Object.entries(params ?? ids);
  return route?.name === screen && wanted.every(([key, value]) => route.params?.[key] === value);
}
