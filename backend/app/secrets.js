import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { ID_LENGTH } from '#core/limits.js';

export const newId = () => randomBytes((ID_LENGTH * 3) / 4).toString('base64url');

export const newSecret = () => randomBytes(32).toString('base64url');

export const hash = (text) => createHash('sha256').update(text).digest('base64url');

/** A hash that only this installation can make. Start `parts` with a word for its purpose. */
export const keyedHash = ({ secret }, ...parts) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

export const sameSecret = (a, b) => timingSafeEqual(Buffer.from(hash(a)), Buffer.from(hash(b)));
