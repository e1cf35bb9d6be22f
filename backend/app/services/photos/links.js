import { HOUR } from '#core/time.js';
import { notFound } from '../../errors.js';
import { readPhoto } from '../../models/photoFiles.js';
import { findUser } from '../../models/users.js';
import { keyedHash, sameSecret } from '../../secrets.js';
import { canSeePhoto } from '../visibility/photos.js';

/** A link lasts one to two periods and stays the same within one, so that a browser can keep it. */
const LINK_PERIOD = 12 * HOUR;

const sign = (ctx, key, viewerId, expires) => keyedHash(ctx, 'photo', key, viewerId, expires);

/** A link to a photo for this viewer alone. */
export function photoUrl(ctx, key) {
  const { id } = ctx.viewer;
  const expires = (Math.floor(ctx.now / LINK_PERIOD) + 2) * LINK_PERIOD;
  return `/media/${key}?viewer=${id}&expires=${expires}&signature=${sign(ctx, key, id, expires)}`;
}

/** Checks the link, and that its viewer may still see the photo. Returns how to read the file. */
export async function openPhotoLink(ctx, key, { viewer: viewerId, expires, signature, size }) {
  const genuine = expires > ctx.now && sameSecret(signature, sign(ctx, key, viewerId, expires));
  const viewer = genuine && (await findUser(ctx.db, viewerId));
  if (!viewer || viewer.status === 'deleted' || !(await canSeePhoto({ ...ctx, viewer }, key))) {
    throw notFound();
  }
  return () => readPhoto(ctx.config.photoDir, key, size);
}
