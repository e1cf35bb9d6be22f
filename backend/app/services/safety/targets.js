import { findComment } from '../../models/comments.js';
import { setMediaUses } from '../../models/media.js';
import { findMessages, updateMessage } from '../../models/messages.js';
import { findPost } from '../../models/posts.js';
import { findUser } from '../../models/users.js';
import { changeUser } from '../accounts.js';
import { setCommentHidden } from '../comments.js';
import { visibleMessage } from '../messages.js';
import { setPostHidden } from '../posts.js';
import { findVisibleComment, findVisiblePost } from '../visibility/posts.js';
import { canReportMember } from '../visibility/reports.js';

const contentOf = (row, subjectId, photoKeys = []) =>
  row && !row.deleted && !row.hidden && { subjectId, text: row.text, photoKeys };

/**
 * For each kind of thing that can be reported:
 * - `read` gives `{ subjectId, text, photoKeys }`, whoever asks, or nothing when it is gone;
 * - `isOpenTo` says whether the viewer can see it;
 * - `hide` takes it down, and `restore` undoes that for the kinds that reports hide by themselves.
 */
export const TARGETS = {
  user: {
    async read({ db }, id) {
      const user = await findUser(db, id);
      return user?.onboarded && { subjectId: id, text: user.bio, photoKeys: user.photoKeys };
    },
    isOpenTo: canReportMember,
    async hide(ctx, id) {
      await setMediaUses(ctx.db, { kind: 'profile', targetId: id }, []);
      await changeUser(ctx, { id }, { bio: '', photoKeys: [] });
    },
  },
  post: {
    async read({ db }, id) {
      const post = await findPost(db, id);
      return contentOf(post, post?.authorId, post?.mediaKeys);
    },
    isOpenTo: findVisiblePost,
    hide: (ctx, id) => setPostHidden(ctx, id, true),
    restore: (ctx, id) => setPostHidden(ctx, id, false),
  },
  comment: {
    async read({ db }, id) {
      const comment = await findComment(db, id);
      return contentOf(comment, comment?.authorId);
    },
    isOpenTo: findVisibleComment,
    hide: (ctx, id) => setCommentHidden(ctx, id, true),
    restore: (ctx, id) => setCommentHidden(ctx, id, false),
  },
  message: {
    async read({ db }, id) {
      const [message] = await findMessages(db, [id]);
      return contentOf(message, message?.senderId, message?.mediaKey ? [message.mediaKey] : []);
    },
    isOpenTo: visibleMessage,
    hide: ({ db }, id) => updateMessage(db, id, { hidden: 1 }),
  },
};
