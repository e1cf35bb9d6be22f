import { DAY, MINUTE } from './time.js';

export const PAGE_SIZE = 20;
export const ID_LENGTH = 16;

export const MIN_AGE = 18;
export const MAX_AGE = 99;
export const NAME_MIN_LENGTH = 2;
export const NAME_MAX_LENGTH = 30;
export const BIO_MAX_LENGTH = 300;
export const PROFILE_PHOTOS_MAX = 6;

export const DISTANCE_MIN_KM = 1;
export const DISTANCE_MAX_KM = 200;
export const LOCATION_MAX_AGE = 30 * MINUTE;
export const MOVES_PER_DAY = 48;

export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 120_000_000;
export const PHOTO_LONG_EDGE = 1600;
export const UPLOADS_PER_DAY = 300;
/** The long edges at which a photo can be fetched, by adding `&size=` to its URL. */
export const PHOTO_SIZES = [200, 800, PHOTO_LONG_EDGE];

export const STARTER_QUESTIONS = 10;
export const ANSWERS_FOR_ARCHETYPE = 20;
export const ANSWER_CHANGE_WAIT = 30 * DAY;
export const TOP_PATTERNS = 5;

export const REQUESTS_PER_DAY = 50;
export const DECLINE_SILENCE = 30 * DAY;

export const GAME_QUESTIONS = 5;
export const GAME_LIFETIME = 7 * DAY;
export const CUSTOM_QUESTION_MAX_LENGTH = 200;
export const ASK_REPLY_MAX_LENGTH = 500;

export const FEED_MIN_COMPATIBILITY = 60;
export const POST_MAX_LENGTH = 1000;
export const POST_PHOTOS_MAX = 4;
export const POSTS_PER_DAY = 30;
export const COMMENT_MAX_LENGTH = 500;
export const MESSAGE_MAX_LENGTH = 2000;
/** A notification counts this many others, and then says that there are more. */
export const OTHERS_COUNTED_MAX = 999;

export const REPORT_NOTE_MAX_LENGTH = 500;
export const REPORTS_PER_DAY = 20;
export const REPORTERS_TO_HIDE = 3;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;
export const CODES_PER_HOUR = 5;
