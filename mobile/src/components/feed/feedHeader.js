import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { useWrites } from '../../store/index.js';
import { createPost, editPost } from '../../store/posts.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { WaitingPost } from './waitingPost.js';

/** The invitation to write, then the member's posts that the server does not have yet. */
export function FeedHeader() {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const refusedEdits = useWrites(editPost).filter(({ error }) => error);
  const waiting = [...refusedEdits, ...useWrites(createPost)].reverse();
  return (
    <View style={styles.header}>
      <Touchable onPress={() => navigation.navigate('Compose')} style={styles.invitation}>
        <Text tone="accent" style={styles.words}>
          {t('invitation')}
        </Text>
        <Icon name="images-outline" size={22} tone="accentText" />
      </Touchable>
      {waiting.map((write) => (
        <WaitingPost key={write.id} write={write} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  invitation: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.large,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
