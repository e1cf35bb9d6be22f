import { comment, commentsPage } from '#core/schemas/posts.js';
import { definePagedList } from './api';
import { blockMember } from './blocks';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { findItem, removeItems } from './pages';
import { reloadPost } from './postCache';
import { usePagedList } from './queries';

const commentsList = definePagedList('comments', {
  url: ({ postId }) => `/posts/${postId}/comments`,
  params: ({ from }) => ({ from }),
  page: commentsPage,
});

/** A post's comments: all of them, or those from a little before the comment `from`. */
export const useComments = (postId, from) => usePagedList(commentsList, { postId, from });

const target = ({ postId }) => `comments:${postId}`;
const recount = ({ postId }, { dispatch }) => dispatch(reloadPost(postId));

/** `{ postId, text }`. */
export const addComment = defineWrite('addComment', {
  target,
  request: ({ postId, text }) => ({ url: `/posts/${postId}/comments`, data: { text } }),
  schema: comment,
  keepsText: true,
  changes: {
    comments(list, { postId }, { arg, reply }) {
      const lastPage = list.pages.at(-1);
      const belongs = reply && arg.postId === postId && !lastPage.nextCursor;
      if (belongs && !findItem(list, ({ id }) => id === reply.id)) lastPage.items.push(reply);
    },
  },
  onDone: recount,
});

/** `{ postId, commentId }`. */
export const deleteComment = defineWrite('deleteComment', {
  target,
  request: ({ commentId }) => ({ method: 'DELETE', url: `/comments/${commentId}` }),
  changes: { comments: (list, { commentId }) => removeItems(list, ({ id }) => id === commentId) },
  onDone: recount,
});

alsoChanges(blockMember, {
  comments: (list, { userId }) => removeItems(list, ({ author }) => author.id === userId),
});
