import { useSelector } from 'react-redux';
import { garden, REACTION_KINDS, reactor } from '#core/schemas/posts.js';
import { definePagedList, defineQuery } from './api';
import { blockMember } from './blocks';
import { acceptConnection, requestConnection } from './connections';
import { selectWrites } from './outbox/outboxSlice';
import { alsoChanges, defineWrite } from './outbox/writeKinds';
import { findItem, removeItems } from './pages';
import { amendPosts, inEachCopy, reloadPost } from './postCache';
import { usePagedList, useQuery } from './queries';

/** A reaction's `{ isOn, count }` once the member's wish, if they have one, is granted. */
export function reactionOn(post, kind, wanted) {
  const wasOn = post.myReactions.includes(kind);
  const isOn = wanted ?? wasOn;
  return { isOn, count: post.reactions[kind] + Number(isOn) - Number(wasOn) };
}

const recordReaction = inEachCopy((draft, { kind, on }) => {
  draft.reactions[kind] = reactionOn(draft, kind, on).count;
  draft.myReactions = REACTION_KINDS.filter((each) =>
    each === kind ? on : draft.myReactions.includes(each),
  );
});

const targetOf = ({ postId, kind }) => `reaction:${postId}:${kind}`;

/**
 * `{ postId, kind, on }`: the wanted state, so that a retry cannot undo a tap. It has no `changes`,
 * which would draw whole lists again on a tap; each button reads its own wish with `useReaction`.
 */
export const setReaction = defineWrite('reaction', {
  target: targetOf,
  collapse: true,
  request: ({ postId, kind, on }) => ({
    method: on ? 'PUT' : 'DELETE',
    url: `/posts/${postId}/reactions/${kind}`,
  }),
  onDone: (payload, { dispatch }) => dispatch(amendPosts(recordReaction, payload)),
  onRefused: ({ postId }, { dispatch }) => dispatch(reloadPost(postId)),
});

/** The last state that the member asked for and the server has not yet confirmed. */
export const selectWantedReaction = (state, postId, kind) =>
  selectWrites(state).findLast(({ target }) => target === targetOf({ postId, kind }))?.payload.on;

export function useReaction(post, kind) {
  const wanted = useSelector((state) => selectWantedReaction(state, post.id, kind));
  return reactionOn(post, kind, wanted);
}

const reactorsList = definePagedList('reactors', {
  url: ({ postId }) => `/posts/${postId}/reactions`,
  params: ({ kind }) => ({ kind }),
  item: reactor,
});

export const useReactors = (postId, kind) => usePagedList(reactorsList, { postId, kind });

const gardenQuery = defineQuery('garden', { url: () => '/garden', schema: garden });

export const useGarden = () => useQuery(gardenQuery);

const showRelation = (stateOf) => ({
  reactors(list, { userId }, { reply }) {
    const found = findItem(list, ({ id }) => id === userId);
    if (found) found.relation.state = stateOf(reply);
  },
});

alsoChanges(
  requestConnection,
  showRelation((reply) => (reply?.state === 'accepted' ? 'connected' : 'requested')),
);
alsoChanges(
  acceptConnection,
  showRelation(() => 'connected'),
);
alsoChanges(blockMember, {
  reactors: (list, { userId }) => removeItems(list, ({ id }) => id === userId),
  garden(draft, { userId }) {
    draft.latest = draft.latest.filter(({ member }) => member.id !== userId);
  },
});
