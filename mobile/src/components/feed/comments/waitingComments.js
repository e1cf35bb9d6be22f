import { useTranslation } from 'react-i18next';
import { addComment } from '../../../store/comments.js';
import { useOwnMember, useWrites } from '../../../store/index.js';
import { Text } from '../../ui/index.js';
import { WaitingStatus } from '../waitingStatus.js';
import { CommentLayout } from './commentLayout.js';

/** The member's comments that the server does not have yet. With none, it `invites` the first. */
export function WaitingComments({ postId, invites }) {
  const { t } = useTranslation('feed');
  const me = useOwnMember();
  const writes = useWrites(addComment, (payload) => payload.postId === postId);
  if (invites && writes.length === 0) {
    return (
      <Text variant="secondary" center>
        {t('comments.none')}
      </Text>
    );
  }
  return writes.map((write) => (
    <CommentLayout key={write.id} author={me} text={write.payload.text}>
      <WaitingStatus write={write} />
    </CommentLayout>
  ));
}
