import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../../context/theme.js';
import { useSession } from '../../../store/index.js';
import { Avatar, Icon, Text, Touchable } from '../../ui/index.js';

/** From a post's counts to its people: everyone for its author, and for others their connections. */
export function ReactedLine({ post: { id, author, reactions, myReactions, reactedConnections } }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = useSession().userId === author.id;
  const { count, members } = reactedConnections;
  const hasPeople = isOwn
    ? reactions.flower + reactions.heart > myReactions.length
    : members.length > 0;
  if (!hasPeople) return null;

  const named = { name: members[0]?.displayName, count: count - 1 };
  return (
    <Touchable onPress={() => navigation.navigate('Reactors', { postId: id })} style={styles.line}>
      {members.length > 0 && (
        <View style={styles.faces}>
          {members.map((member) => (
            <View key={member.id} style={styles.face}>
              <Avatar member={member} size={24} />
            </View>
          ))}
        </View>
      )}
      <Text
        variant={isOwn ? 'label' : 'secondary'}
        tone={isOwn ? 'accent' : 'muted'}
        style={styles.words}
      >
        {isOwn ? t('reactors.see') : t(count > 1 ? 'reactors.several' : 'reactors.single', named)}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  faces: { flexDirection: 'row', paddingRight: space.sm },
  face: {
    marginRight: -space.sm,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
