import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { showToast } from '../../context/toasts.js';
import { useSession, useWrite } from '../../store/index.js';
import { deletePost, hidePost, unhidePost } from '../../store/posts.js';
import { useSafetyActions } from '../safety/hooks/useSafetyActions.js';
import { IconButton } from '../ui/index.js';

/** The "•••" of a post. `onGone` is called once the member has put the post out of their sight. */
export function PostMenu({ post, onGone, style }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { confirm, menu } = useDialogs();
  const isOwn = useSession().userId === post.author.id;
  const { report, block } = useSafetyActions(post.author, {
    targetType: 'post',
    targetId: post.id,
    onBlocked: onGone,
  });
  const remove = useWrite(deletePost);
  const hide = useWrite(hidePost);
  const unhide = useWrite(unhidePost);
  const postId = post.id;

  async function confirmDeletion() {
    const isSure = await confirm({
      title: t('menu.deletePost'),
      message: t('menu.deletePostMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isSure && (await remove({ postId }))) onGone?.();
  }

  async function hideWithUndo() {
    if (!(await hide({ postId }))) return;
    showToast(t('menu.hidden'), {
      action: { label: t('common:undo'), onPress: () => unhide({ postId }) },
    });
    onGone?.();
  }

  const edit = () => navigation.navigate('Compose', { postId, authorId: post.author.id });
  const actions = isOwn
    ? [
        { label: t('common:edit'), icon: 'create-outline', onPress: edit },
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: confirmDeletion,
        },
      ]
    : [report, { label: t('menu.hide'), icon: 'eye-off-outline', onPress: hideWithUndo }, block];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      tone="muted"
      label={t('menu.ofPost')}
      onPress={() => menu({ actions })}
      style={style}
    />
  );
}
