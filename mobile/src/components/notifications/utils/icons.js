export const ICON_OF_KIND = {
  message: 'chatbubble',
  connectionRequest: 'person-add',
  connectionAccepted: 'people',
  gameStarted: 'dice',
  gamePlayed: 'dice',
  gameRevealed: 'dice',
  gameNudge: 'help',
  comment: 'chatbox-ellipses',
  reaction: 'flower',
  test: 'notifications',
};
