import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { sendLive, useLiveConnect, useLiveEvent } from '../../../store/index.js';
import { usePost } from '../../../store/posts.js';

/** A burst of reactions costs one request in this time. */
const SETTLING_TIME = 250;

/** A post that follows the server while its screen is in front. */
export function useLivePost(postId, authorId) {
  const query = usePost(postId, authorId);
  const { isFetching, refetch } = query;
  const isFocused = useIsFocused();
  const [isStale, setIsStale] = useState(false);

  const watch = useCallback(() => {
    // Whatever happened before the server began to tell of changes must be fetched too.
    if (sendLive('post:watch', { postId })) setIsStale(true);
    return () => sendLive('post:watch', { postId: null });
  }, [postId]);
  useFocusEffect(watch);
  useLiveConnect(() => isFocused && watch());
  useLiveEvent('post:changed', (change) => change.postId === postId && setIsStale(true));

  // A request that is under way may have missed the change, so the next one waits for it.
  useEffect(() => {
    if (!isStale || isFetching) return undefined;
    const timer = setTimeout(() => {
      setIsStale(false);
      refetch();
    }, SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [isStale, isFetching, refetch]);

  return query;
}
