import { useEffect, useRef, useState } from 'react';
import { LATEST_COMMENT } from '#core/schemas/posts.js';
import { useComments } from '../../../store/comments.js';
import { isGone } from '../../../store/index.js';

/** A post's comments, beginning near `commentId` if there is one, and following the post's count. */
export function useThread(post, commentId) {
  const [{ from, isMissing }, setStart] = useState({ from: commentId, isMissing: false });
  const query = useComments(post.id, from);
  const { data, error, isFetching, hasNextPage, refetch } = query;
  if (from && isGone(error) && !isFetching) setStart({ isMissing: from === commentId });

  const fetchedCount = useRef(post.commentCount);
  useEffect(() => {
    if (isFetching || fetchedCount.current === post.commentCount) return;
    fetchedCount.current = post.commentCount;
    refetch();
  }, [post.commentCount, isFetching, refetch]);

  return {
    query,
    isMissing,
    hasEarlier: Boolean(data?.pages[0].hasEarlier),
    showFromStart: () => setStart({}),
    showLatest: () => hasNextPage && setStart({ from: LATEST_COMMENT }),
  };
}
