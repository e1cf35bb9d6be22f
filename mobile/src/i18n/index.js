export { describeError, describeIssue } from './describeError.js';
export { i18n, languageFor } from './i18n.js';
export { formatDate, formatTime, timeAgo } from './time.js';
