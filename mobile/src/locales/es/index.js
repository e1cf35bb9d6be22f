import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import compatibility from './compatibility.json';
import discover from './discover.json';
import errors from './errors.json';
import feed from './feed.json';
import games from './games.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import profile from './profile.json';
import questions from './questions.json';
import questionsUi from './questions-ui.json';
import safety from './safety.json';
import settings from './settings.json';

export default {
  auth,
  chat,
  common,
  compatibility,
  discover,
  errors,
  feed,
  games,
  notifications,
  onboarding,
  patterns,
  profile,
  questions,
  'questions-ui': questionsUi,
  safety,
  settings,
};
