import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../context/theme.js';
import { Button, Card, PagedList, Screen, Text } from '../../ui/index.js';
import { useThread } from '../hooks/useThread.js';
import { PostCard } from '../postCard.js';
import { CommentInput } from './commentInput.js';
import { CommentRow } from './commentRow.js';
import { WaitingComments } from './waitingComments.js';

/** A post above its comments, scrolled to `commentId` and to each comment that the member sends. */
export function OpenPost({ post, commentId }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { query, isMissing, hasEarlier, showFromStart, showLatest } = useThread(post, commentId);
  const list = useRef(null);
  const input = useRef(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [followsEnd, setFollowsEnd] = useState(false);
  const wantedIndex = query.items.findIndex(({ id }) => id === commentId);

  const hasScrolled = useRef(false);
  useEffect(() => {
    if (!isDrawn || wantedIndex < 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    list.current.scrollToIndex({ index: wantedIndex, viewPosition: 0.5 });
  }, [isDrawn, wantedIndex]);

  function showOwnComment() {
    showLatest();
    setFollowsEnd(true);
    list.current.scrollToEnd({ animated: false });
  }

  function showEarlier() {
    setFollowsEnd(false);
    showFromStart();
  }

  const header = (
    <View style={styles.header}>
      {isMissing && (
        <Card tinted role="alert">
          <Text tone="accent">{t('errors:notFound')}</Text>
        </Card>
      )}
      <PostCard
        isOpen
        post={post}
        onComment={() => input.current.focus()}
        onGone={navigation.goBack}
      />
      {hasEarlier && (
        <Button compact variant="ghost" label={t('comments.earlier')} onPress={showEarlier} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('post')}
      footer={<CommentInput ref={input} postId={post.id} onSent={showOwnComment} />}
    >
      <PagedList
        ref={list}
        query={query}
        items={query.items}
        header={header}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            postAuthorId={post.author.id}
            isWanted={item.id === commentId}
          />
        )}
        empty={null}
        {...(!query.hasNextPage && {
          ListFooterComponent: (
            <WaitingComments
              postId={post.id}
              invites={Boolean(query.data) && query.items.length === 0}
            />
          ),
        })}
        onCommitLayoutEffect={() => setIsDrawn(true)}
        onContentSizeChange={() => followsEnd && list.current.scrollToEnd({ animated: false })}
        onScrollBeginDrag={() => setFollowsEnd(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
});
