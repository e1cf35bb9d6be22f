import { notAllowed, notSignedIn } from '../../errors.js';

/** What a route can ask of its caller. Each level includes those before it. */
const LEVELS = ['public', 'account', 'active', 'member', 'moderator'];

export function checkAccess(viewer, access) {
  const needs = (level) => LEVELS.indexOf(access) >= LEVELS.indexOf(level);
  if (needs('account') && (!viewer || viewer.status === 'deleted')) {
    throw notSignedIn('notSignedIn', 'Sign in to continue.');
  }
  if (needs('active') && viewer.status !== 'active') {
    throw notAllowed('suspended', 'This account is suspended.');
  }
  if (needs('member') && !viewer.onboarded) {
    throw notAllowed('notOnboarded', 'Finish your profile first.');
  }
  if (needs('moderator') && viewer.role !== 'moderator') {
    throw notAllowed('notModerator', 'Only moderators can do this.');
  }
}
