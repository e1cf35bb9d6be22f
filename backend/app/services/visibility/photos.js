import { findMedia, findMediaUses } from '../../models/media.js';
import { canSeeMessagePhoto } from './conversations.js';
import { findVisibleUser } from './members.js';
import { findVisiblePost } from './posts.js';
import { canSeeEvidence } from './reports.js';

/** For each kind of place where a photo can be used, whether the viewer may see that place. */
const CAN_SEE_USE = {
  profile: findVisibleUser,
  message: canSeeMessagePhoto,
  post: findVisiblePost,
  evidence: canSeeEvidence,
};

export async function canSeePhoto(ctx, key) {
  const media = await findMedia(ctx.db, key);
  if (!media) return false;
  if (media.ownerId === ctx.viewer.id) return true;
  if (ctx.viewer.status !== 'active') return false;
  for (const { kind, targetId } of await findMediaUses(ctx.db, key)) {
    if (await CAN_SEE_USE[kind](ctx, targetId)) return true;
  }
  return false;
}
