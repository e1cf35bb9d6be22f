import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { GameChip } from '../games/gameChip.js';
import { Text } from '../ui/index.js';
import { Bubble } from './bubble.js';
import { MessagePhoto } from './messagePhoto.js';
import { MessageStatus } from './messageStatus.js';
import { RefusedNote } from './refusedNote.js';
import { nameOfDay } from './utils/layOutMessages.js';

export const MessageRow = memo(function MessageRow({ message, isMine, opensDay, endsRun }) {
  const Foot = message.status === 'refused' ? RefusedNote : MessageStatus;
  return (
    <View>
      {opensDay && (
        <Text variant="caption" weight="semibold" center style={styles.day}>
          {nameOfDay(message.createdAt)}
        </Text>
      )}
      <View style={[styles.message, isMine ? styles.mine : styles.theirs]}>
        {message.hasPhoto && <MessagePhoto message={message} />}
        {message.gameId && <GameChip gameId={message.gameId} />}
        {Boolean(message.text) && <Bubble message={message} isMine={isMine} hasTail={endsRun} />}
        {endsRun && <Foot message={message} isMine={isMine} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  message: { gap: 3, marginBottom: 3 },
  mine: { alignItems: 'flex-end', paddingLeft: 48 },
  theirs: { alignItems: 'flex-start', paddingRight: 48 },
});
