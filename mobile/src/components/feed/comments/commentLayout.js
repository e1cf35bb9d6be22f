import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../../context/theme.js';
import { Avatar, Text, Touchable } from '../../ui/index.js';

/** What a stored comment and a waiting one have in common. `children` go under the text. */
export function CommentLayout({ author, note, text, isWanted, right, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View
      testID={isWanted ? 'wanted-comment' : 'comment'}
      style={[styles.row, isWanted && styles.wanted]}
    >
      <Touchable
        aria-label={author.displayName}
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
        style={styles.face}
      >
        <Avatar member={author} size={36} />
      </Touchable>
      <View style={styles.words}>
        <Text variant="label">
          {author.displayName}
          {Boolean(note) && <Text variant="caption">{`  ${note}`}</Text>}
        </Text>
        <Text selectable>{text}</Text>
        {children}
      </View>
      {right}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    borderRadius: radius.card,
  },
  wanted: { backgroundColor: colors.tint },
  face: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2, paddingLeft: space.xs },
}));
