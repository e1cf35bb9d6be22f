import { PHOTO_LONG_EDGE } from '#core/limits.js';

/** The size at which a photo is uploaded. Nothing is enlarged. */
export function uploadSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const PHOTO_QUALITY = 0.88;
