import { useDispatch } from 'react-redux';
import { discardWrite, usePreferences, useSavedValue, useWrite } from '../../store/index.js';
import { createPost } from '../../store/posts.js';
import { EditPost } from './editPost.js';
import { PostForm } from './postForm.js';

/** A new post; with `postId` an edit; with `refused` a new post from the words of a refused one. */
export function ComposeScreen({ route }) {
  const { postId, authorId, refused } = route.params ?? {};
  const dispatch = useDispatch();
  const create = useWrite(createPost);
  const [{ publicPosts }] = usePreferences();
  const [lastAudience = 'connections', rememberAudience] = useSavedValue('postAudience');
  if (postId) return <EditPost postId={postId} authorId={authorId} />;

  async function share({ text, audience, photos }) {
    if (!(await create({ text, audience }, photos))) return false;
    if (refused) dispatch(discardWrite(refused.id));
    rememberAudience(audience);
    return true;
  }

  const audience = publicPosts ? (refused?.audience ?? lastAudience) : 'connections';
  return <PostForm start={{ text: refused?.text ?? '', audience, photos: [] }} onSave={share} />;
}
