import { post } from '#core/schemas/posts.js';
import { amendCache } from './amendCache';
import { api, definePagedList, defineQuery } from './api';
import { isGone } from './failure';
import { findItem, itemsOf, removeItems } from './pages';

/* A post is cached in up to three places. This file keeps the copies the same. */

export const postQuery = defineQuery('post', { url: (id) => `/posts/${id}`, schema: post });
export const feedList = definePagedList('feed', { url: () => '/feed', item: post });
export const memberPostsList = definePagedList('memberPosts', {
  url: (userId) => `/users/${userId}/posts`,
  item: post,
});

export const inPostLists = (recipe) => ({ feed: recipe, memberPosts: recipe });

/** Recipes that call `change(draft, payload, context)` on each copy of the payload's `postId`. */
export const inEachCopy = (change) => ({
  post(draft, payload, context) {
    if (draft.id === payload.postId) change(draft, payload, context);
  },
  ...inPostLists((list, payload, context) => {
    const draft = findItem(list, ({ id }) => id === payload.postId);
    if (draft) change(draft, payload, context);
  }),
});

export const leaveLists = (list, { postId }) => removeItems(list, ({ id }) => id === postId);

/** Applies such recipes to the cache, outside of a write. */
export const amendPosts = (recipes, payload) =>
  amendCache(
    Object.fromEntries(
      Object.entries(recipes).map(([name, recipe]) => [name, (draft) => recipe(draft, payload)]),
    ),
  );

const forgetPost = (postId) => amendPosts(inPostLists(leaveLists), { postId });

/** Fetches a post whether or not it is on screen, and so renews its copies in the lists. */
export const reloadPost = (postId) =>
  postQuery.initiate(postId, { subscribe: false, forceRefetch: true });

function takeOver(draft, fresh) {
  // An untouched draft keeps its identity, so its card is not drawn again.
  if (fresh && JSON.stringify(draft) !== JSON.stringify(fresh)) Object.assign(draft, fresh);
}

async function shareWithLists(postId, { dispatch, queryFulfilled, getCacheEntry }) {
  const { error } = await queryFulfilled.catch((failure) => failure);
  if (isGone(error)) dispatch(forgetPost(postId));
  if (error) return;
  const fresh = getCacheEntry().data;
  const recipe = (list) => takeOver(findItem(list, ({ id }) => id === postId) ?? {}, fresh);
  dispatch(amendCache(inPostLists(recipe)));
}

/** Leaves requests under way alone: what they bring is at least as new as this list. */
const shareWith = (otherList) =>
  async function share(_arg, { dispatch, getState, queryFulfilled, getCacheEntry }) {
    await queryFulfilled.catch(() => {});
    const { data, isSuccess } = getCacheEntry();
    if (!isSuccess) return;
    const fresh = new Map(itemsOf(data).map((item) => [item.id, item]));
    const update = (name, draftsOf) => {
      for (const arg of api.util.selectCachedArgsForQuery(getState(), name)) {
        const recipe = (cached) => {
          if (cached) draftsOf(cached).forEach((draft) => takeOver(draft, fresh.get(draft.id)));
        };
        dispatch(api.util.updateQueryData(name, arg, recipe));
      }
    };
    update('post', (draft) => [draft]);
    update(otherList, itemsOf);
  };

api.enhanceEndpoints({
  endpoints: {
    post: { onQueryStarted: shareWithLists },
    feed: { onQueryStarted: shareWith('memberPosts') },
    memberPosts: { onQueryStarted: shareWith('feed') },
  },
});
