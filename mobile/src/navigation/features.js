import chat from '../components/chat/screens.js';
import compatibility from '../components/compatibility/screens.js';
import discover from '../components/discover/screens.js';
import feed from '../components/feed/screens.js';
import games from '../components/games/screens.js';
import notifications from '../components/notifications/screens.js';
import patterns from '../components/patterns/screens.js';
import profile from '../components/profile/screens.js';
import questions from '../components/questions/screens.js';
import safety from '../components/safety/screens.js';
import settings from '../components/settings/screens.js';

const FEATURES = [
  chat,
  compatibility,
  discover,
  feed,
  games,
  notifications,
  patterns,
  profile,
  questions,
  safety,
  settings,
];

export const TABS = [
  { name: 'Discover', icon: 'compass', ...discover.tab },
  { name: 'Games', icon: 'dice', ...games.tab },
  { name: 'Feed', icon: 'flower', ...feed.tab },
  { name: 'Chats', icon: 'chatbubbles', ...chat.tab },
];

export const STACK_SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens));

/** Components that stay mounted for as long as an onboarded member is signed in. */
export const LISTENERS = FEATURES.map((feature) => feature.SignedIn).filter(Boolean);

export const { Suspended } = safety;
export const { useUnseenCount } = notifications;
