import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/index.js';
import { editPost, usePost } from '../../store/posts.js';
import { QueryState, Screen } from '../ui/index.js';
import { PostForm } from './postForm.js';

export function EditPost({ postId, authorId }) {
  const { t } = useTranslation('feed');
  const query = usePost(postId, authorId);
  const edit = useWrite(editPost);
  if (!query.data) {
    return (
      <Screen title={t('compose.editTitle')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  function save({ text, audience, photos }) {
    const keptKeys = photos.filter(({ url }) => url).map(({ id }) => id);
    return edit(
      { postId, text, audience, keptKeys },
      photos.filter(({ url }) => !url),
    );
  }

  const { text, audience, mediaKeys, mediaUrls } = query.data;
  const photos = mediaKeys.map((id, at) => ({ id, url: mediaUrls[at] }));
  return <PostForm isEdit start={{ text, audience, photos }} onSave={save} />;
}
