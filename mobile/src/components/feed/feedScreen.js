import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { useOwnMember, useWrites } from '../../store/index.js';
import { createPost, useFeed } from '../../store/posts.js';
import { EmptyState, IconButton, PagedList, Screen, TabHeader } from '../ui/index.js';
import { FeedHeader } from './feedHeader.js';
import { PostCard } from './postCard.js';
import { ReactionGlyph } from './reactions/reactionGlyph.js';

const renderPost = ({ item }) => <PostCard post={item} style={styles.post} />;
const shapeOf = (post) => post.mediaUrls.length;

export function FeedScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const feed = useFeed();
  const hasScore = Boolean(useOwnMember().archetypeId);
  const newestWaitingId = useWrites(createPost).at(-1)?.id;
  const list = useRef(null);
  const { refetch } = feed;

  useScrollToTop(list);
  useEffect(() => navigation.addListener('tabPress', () => refetch()), [navigation, refetch]);

  // A post is written on another screen, and a list that is out of sight cannot scroll.
  const isFocused = useIsFocused();
  const hasNewPost = useRef(false);
  useEffect(() => {
    if (newestWaitingId) hasNewPost.current = true;
  }, [newestWaitingId]);
  useEffect(() => {
    if (!isFocused || !hasNewPost.current) return;
    hasNewPost.current = false;
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isFocused]);

  const compose = () => navigation.navigate('Compose');
  const wayOnward = hasScore
    ? { label: t('empty.write'), onPress: compose }
    : { label: t('empty.answer'), onPress: () => navigation.navigate('Questions') };
  const empty = (
    <EmptyState
      picture={<ReactionGlyph kind="flower" size={72} />}
      title={t('empty.title')}
      message={t(hasScore ? 'empty.message' : 'empty.noScore')}
      action={wayOnward}
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.Feed')}
          right={<IconButton icon="create-outline" label={t('compose.title')} onPress={compose} />}
        />
      }
    >
      <PagedList
        ref={list}
        query={feed}
        items={feed.items}
        renderItem={renderPost}
        getItemType={shapeOf}
        header={<FeedHeader />}
        empty={newestWaitingId ? null : empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ post: { marginBottom: space.lg } });
