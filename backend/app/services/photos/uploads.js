import { UPLOADS_PER_DAY } from '#core/limits.js';
import { badInput } from '../../errors.js';
import { insertMedia, ownsAllMedia, setMediaOwner, setMediaUses } from '../../models/media.js';
import { writePhoto } from '../../models/photoFiles.js';
import { newId } from '../../secrets.js';
import { checkDailyAllowance, spendDailyAllowance } from '../dailyLimit.js';
import { convertPhoto } from './convert.js';
import { photoUrl } from './links.js';

const UPLOADS = {
  kind: 'upload',
  max: UPLOADS_PER_DAY,
  code: 'tooManyUploads',
  message: `You can upload ${UPLOADS_PER_DAY} photos a day.`,
};

/** Converts an upload and writes its files, which is too slow for a transaction. Returns the key. */
export async function storePhoto({ db, config, now }, bytes) {
  const images = await convertPhoto(bytes);
  const key = newId();
  // The row comes first, so that a crash or a refusal leaves no file that clean-up cannot find.
  await insertMedia(db, { key, ownerId: null, createdAt: now });
  await writePhoto(config.photoDir, key, images);
  return key;
}

/** Spares the work and the disk of an upload that `recordPhoto` would refuse. */
export async function storeUpload(ctx, bytes) {
  await checkDailyAllowance(ctx, UPLOADS);
  return storePhoto(ctx, bytes);
}

export async function recordPhoto(ctx, key) {
  if (!ctx.config.authStandIn) await spendDailyAllowance(ctx, UPLOADS);
  await setMediaOwner(ctx.db, key, ctx.viewer.id);
  return { key, url: photoUrl(ctx, key) };
}

/** Shows the viewer's own uploads in a place, to whoever may see that place. */
export async function attachPhotos({ db, viewer }, place, keys) {
  if (!(await ownsAllMedia(db, viewer.id, keys))) {
    throw badInput('unknownPhoto', 'A photo is not one of your uploads. Add it again.');
  }
  await setMediaUses(db, place, keys);
}
