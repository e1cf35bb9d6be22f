import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../ui/index.js';
import { OpenPost } from './comments/openPost.js';
import { WaitingComments } from './comments/waitingComments.js';
import { useLivePost } from './hooks/useLivePost.js';

export function PostScreen({ route }) {
  const { postId, authorId, commentId } = route.params;
  const { t } = useTranslation('feed');
  const query = useLivePost(postId, authorId);
  if (query.data)
    return <OpenPost key={`${postId} ${commentId}`} post={query.data} commentId={commentId} />;
  return (
    <Screen scroll title={t('post')}>
      <QueryState query={query} />
      <WaitingComments postId={postId} />
    </Screen>
  );
}
