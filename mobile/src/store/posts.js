import { post } from '#core/schemas/posts.js';
import { refresh } from './api';
import { blockMember } from './blocks';
import { isGone } from './failure';
import { onLiveEvent } from './live';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { findItem, putFirst, removeItems } from './pages';
import {
  feedList,
  inEachCopy,
  inPostLists,
  leaveLists,
  memberPostsList,
  postQuery,
} from './postCache';
import { useCached, usePagedList, useQuery } from './queries';

export const useFeed = () => usePagedList(feedList);

export const useMemberPosts = (userId) => usePagedList(memberPostsList, userId);

/** A post, shown at once and offline too if the feed or its author's profile holds it. */
export function usePost(postId, authorId) {
  const query = useQuery(postQuery, postId);
  const lists = [useCached(feedList), useCached(memberPostsList, authorId)];
  if (query.data || isGone(query.error)) return query;
  const copies = lists.map((list) => list && findItem(list, ({ id }) => id === postId));
  return { ...query, data: copies.find(Boolean) };
}

const target = ({ postId }) => `post:${postId ?? 'new'}`;

function addOwnPost(list, _payload, { arg: authorId, reply }) {
  const belongs = reply && [undefined, reply.author.id].includes(authorId);
  if (belongs && !findItem(list, ({ id }) => id === reply.id)) putFirst(list, reply);
}

/** `{ text, audience }`, and the photos. */
export const createPost = defineWrite('createPost', {
  target,
  request: (data, { mediaKeys }) => ({ url: '/posts', data: { ...data, mediaKeys } }),
  schema: post,
  keepsText: true,
  changes: inPostLists(addOwnPost),
});

/** `{ postId, text, audience, keptKeys }`, and any photos to add after the kept ones. */
export const editPost = defineWrite('editPost', {
  target,
  request: ({ postId, keptKeys, ...data }, { mediaKeys }) => ({
    method: 'PATCH',
    url: `/posts/${postId}`,
    data: { ...data, mediaKeys: [...keptKeys, ...mediaKeys] },
  }),
  schema: post,
  keepsText: true,
  changes: inEachCopy((draft, { text, audience, keptKeys }, { reply }) => {
    const mediaUrls = draft.mediaUrls.filter((_url, at) => keptKeys.includes(draft.mediaKeys[at]));
    Object.assign(draft, { text, audience, mediaKeys: keptKeys, mediaUrls });
    if (reply) Object.assign(draft, { mediaKeys: reply.mediaKeys, mediaUrls: reply.mediaUrls });
    if (reply) draft.editedAt = reply.editedAt;
  }),
});

/** This and the next two take `{ postId }`. */
export const deletePost = defineWrite('deletePost', {
  target,
  request: ({ postId }) => ({ method: 'DELETE', url: `/posts/${postId}` }),
  changes: inPostLists(leaveLists),
  refreshes: ({ postId }) => [['post', postId], 'garden'],
});

export const hidePost = defineWrite('hidePost', {
  target,
  request: ({ postId }) => ({ method: 'PUT', url: `/posts/${postId}/hide` }),
  changes: inPostLists(leaveLists),
  isQuiet: isGone,
});

export const unhidePost = defineWrite('unhidePost', {
  target,
  request: ({ postId }) => ({ method: 'DELETE', url: `/posts/${postId}/hide` }),
  refreshes: ['feed', 'memberPosts'],
});

alsoChanges(
  blockMember,
  inPostLists((list, { userId }) => removeItems(list, ({ author }) => author.id === userId)),
);

onLiveEvent('connection:changed', (_data, { dispatch }) =>
  dispatch(refresh('feed', 'memberPosts')),
);
