import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REACTION_KINDS } from '#core/schemas/posts.js';
import { space, TARGET } from '../../context/theme.js';
import { timeAgo } from '../../i18n/index.js';
import { Card, Icon, MemberRow, Text, Touchable } from '../ui/index.js';
import { CountButton } from './countButton.js';
import { PatternLine } from './patternLine.js';
import { PostMenu } from './postMenu.js';
import { PostPhotos } from './postPhotos.js';
import { ReactedLine } from './reactions/reactedLine.js';
import { ReactionButton } from './reactions/reactionButton.js';

const LINES_IN_A_LIST = 10;

/**
 * A post in a list, or `isOpen` on its own screen. `onProfile` leaves out what the author's
 * profile already shows.
 */
export const PostCard = memo(function PostCard({
  post,
  isOpen,
  onProfile,
  onComment,
  onGone,
  style,
}) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { id: postId, author, text, commentCount } = post;
  const open = () => navigation.navigate('Post', { postId, authorId: author.id });
  const openProfile = () => navigation.navigate('Profile', { userId: author.id });
  const facts = [
    author.sample && t('profile:sample'),
    timeAgo(post.createdAt),
    t(`audience.${post.audience}`),
    post.editedAt && t('edited'),
  ];

  return (
    <Card testID="post" style={[styles.card, style]}>
      <View>
        <MemberRow
          member={author}
          avatarSize={44}
          subtitle={facts.filter(Boolean).join(' · ')}
          onPress={onProfile ? undefined : openProfile}
          right={<PostMenu post={post} onGone={onGone} style={styles.menu} />}
          style={styles.author}
        />
        {!onProfile && <PatternLine member={author} />}
      </View>
      {Boolean(text) &&
        (isOpen ? (
          <Text selectable>{text}</Text>
        ) : (
          <Touchable onPress={open} hitSlop={TARGET / 4}>
            <Text numberOfLines={LINES_IN_A_LIST}>{text}</Text>
          </Touchable>
        ))}
      {post.mediaUrls.length > 0 && <PostPhotos key={postId} post={post} />}
      <View style={styles.actions}>
        {REACTION_KINDS.map((kind) => (
          <ReactionButton key={kind} post={post} kind={kind} />
        ))}
        <CountButton
          aria-label={t('comments.count', { count: commentCount })}
          count={commentCount}
          onPress={onComment ?? open}
          style={styles.comments}
        >
          <Icon name="chatbubble-outline" size={22} tone="muted" />
        </CountButton>
      </View>
      <ReactedLine post={post} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.sm },
  author: { paddingVertical: 0 },
  menu: { marginRight: -space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginRight: -space.sm },
  comments: { marginLeft: 'auto' },
});
