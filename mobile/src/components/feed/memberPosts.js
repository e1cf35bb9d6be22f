import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useMemberPosts } from '../../store/posts.js';
import { Button, Text } from '../ui/index.js';
import { PostCard } from './postCard.js';

const STEP = 5;

/** The posts on a profile, a few at a time. It shows nothing while there are none. */
export function MemberPosts({ userId }) {
  const { t } = useTranslation('feed');
  const { items, hasNextPage, isFetchingNextPage, fetchNextPage } = useMemberPosts(userId);
  const [shown, setShown] = useState(STEP);
  if (items.length === 0) return null;

  function showMore() {
    setShown(shown + STEP);
    if (hasNextPage && shown + STEP > items.length) fetchNextPage();
  }

  return (
    <View style={styles.posts}>
      <Text variant="heading">{t('posts')}</Text>
      {items.slice(0, shown).map((post) => (
        <PostCard key={post.id} post={post} onProfile />
      ))}
      {(hasNextPage || items.length > shown) && (
        <Button
          variant="ghost"
          label={t('common:showMore')}
          busy={isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ posts: { gap: space.lg } });
