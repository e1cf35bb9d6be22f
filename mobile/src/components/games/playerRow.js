import { useNavigation } from '@react-navigation/native';
import { MemberRow } from '../ui/index.js';
import { useGameTexts } from './hooks/useGameTexts.js';

/** The other player and where the game stands. It leads to their profile, and so to Report. */
export function PlayerRow({ game }) {
  const navigation = useNavigation();
  const { status, when } = useGameTexts(game);
  return (
    <MemberRow
      member={game.member}
      subtitle={`${status} · ${when}`}
      onPress={() => navigation.navigate('Profile', { userId: game.member.id })}
    />
  );
}
