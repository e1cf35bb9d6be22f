import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { useMessages } from '../../store/chat.js';
import { useSession } from '../../store/index.js';
import { Avatar, Button, EmptyState, LoadingState, QueryState } from '../ui/index.js';
import { useIsInFront } from './hooks/useIsInFront.js';
import { useReceipts } from './hooks/useReceipts.js';
import { MessageRow } from './messageRow.js';
import { layOutMessages } from './utils/layOutMessages.js';

// The client id stays the same as a message goes from waiting to stored.
const keyOf = ({ message }) => `${message.senderId}:${message.clientId}`;

export function MessageList({ conversation: { id, member, readOnly } }) {
  const { t } = useTranslation('chat');
  const { userId: myId } = useSession();
  const history = useMessages(id, myId);
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = history;
  const rows = useMemo(() => layOutMessages(items), [items]);

  const isInFront = useIsInFront();
  const lastIncoming = items.find(({ senderId }) => senderId !== myId);
  const isNews = isInFront && lastIncoming && lastIncoming.status !== 'read';
  useReceipts('read', isNews ? [lastIncoming] : []);

  const list = useRef(null);
  const justWritten = items[0]?.status === 'sending' && items[0].id;
  useEffect(() => {
    if (justWritten) list.current.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  if (rows.length === 0) {
    return (
      <QueryState query={history}>
        {() => (
          <EmptyState
            picture={<Avatar member={member} size={88} />}
            title={readOnly ? t('noMessages') : t('start.title', { name: member.displayName })}
            message={!readOnly && t('start.message')}
          />
        )}
      </QueryState>
    );
  }

  const earlier = isFetching ? (
    <LoadingState size="small" />
  ) : (
    <Button variant="ghost" label={t('earlier')} onPress={() => fetchNextPage()} />
  );

  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => <MessageRow {...item} isMine={item.message.senderId === myId} />}
      initialNumToRender={20}
      ListFooterComponent={hasNextPage ? earlier : null}
      onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
