import { useNavigation } from '@react-navigation/native';
import { isGone } from '../../store/index.js';
import { useGuessRecord } from '../../store/games.js';
import { Text } from '../ui/index.js';
import { ButtonPair } from './buttonPair.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { useStartGuess } from './hooks/useStartGuess.js';
import { scoreText } from './utils/score.js';
import { isStarter } from './utils/stage.js';

/** The footer of a game with no move left in it: another game, or the chat. */
export function NextMoves({ game }) {
  const navigation = useNavigation();
  const { t } = useGameTexts(game);
  const partnerId = game.member.id;
  const record = useGuessRecord(partnerId);
  const [startGuess, isStarting] = useStartGuess(partnerId);
  if (isGone(record.error)) {
    return (
      <Text variant="secondary" center>
        {t('notConnected')}
      </Text>
    );
  }

  const role = isStarter(game) ? 'starter' : 'partner';
  const hasScore = game.correctCount !== null;
  const talk = () =>
    navigation.navigate('Conversation', {
      conversationId: record.data.conversationId,
      draft: hasScore ? t(`talk.${role}`, { score: scoreText(game.correctCount) }) : undefined,
      gameId: game.id,
    });
  const newAsk = () => navigation.replace('NewGame', { partnerId, mode: 'ask' });
  return (
    <ButtonPair
      second={{ label: t('talk.button'), disabled: !record.data, onPress: talk }}
      main={{
        label: t(`again.${game.mode}.${role}`),
        busy: isStarting,
        onPress: game.mode === 'guess' ? startGuess : newAsk,
      }}
    />
  );
}
