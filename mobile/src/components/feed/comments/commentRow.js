import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs.js';
import { timeAgo } from '../../../i18n/index.js';
import { deleteComment } from '../../../store/comments.js';
import { useSession, useWrite } from '../../../store/index.js';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions.js';
import { IconButton } from '../../ui/index.js';
import { CommentLayout } from './commentLayout.js';

export function CommentRow({ comment, postAuthorId, isWanted }) {
  const { t } = useTranslation('feed');
  const { userId } = useSession();
  const { confirm, menu } = useDialogs();
  const remove = useWrite(deleteComment);
  const { id: commentId, postId, author, text, createdAt } = comment;
  const { report, block } = useSafetyActions(author, {
    targetType: 'comment',
    targetId: commentId,
  });

  async function confirmDeletion() {
    const isSure = await confirm({
      title: t('menu.deleteComment'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isSure) remove({ postId, commentId });
  }

  const deletion = {
    label: t('common:delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: confirmDeletion,
  };
  const actions = [
    ...(userId === author.id ? [] : [report, block]),
    ...([author.id, postAuthorId].includes(userId) ? [deletion] : []),
  ];

  return (
    <CommentLayout
      author={author}
      note={timeAgo(createdAt)}
      text={text}
      isWanted={isWanted}
      right={
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('menu.ofComment')}
          onPress={() => menu({ actions })}
        />
      }
    />
  );
}
