import { ASK_REPLY_MAX_LENGTH } from '#core/limits.js';
import { customAnswer } from '#core/schemas/games.js';
import { describeIssue } from '../../i18n/index.js';
import { answerAsk, useGameDraft } from '../../store/games.js';
import { useWrite } from '../../store/index.js';
import { Card, Text, TextField } from '../ui/index.js';
import { ButtonPair } from './buttonPair.js';
import { CardSteps } from './cardSteps.js';
import { GameFrame } from './gameFrame.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { PlayerRow } from './playerRow.js';

export function AskPlay({ game }) {
  const { t } = useGameTexts(game);
  const answer = useWrite(answerAsk);
  const [{ text }, change] = useGameDraft(game.id);
  const send = (replies) => answer({ gameId: game.id, ...replies });
  if (!game.customQuestion) {
    return <CardSteps game={game} onSubmit={(answers) => send({ answers })} />;
  }

  const { data: cleanText, error } = customAnswer.safeParse(text);
  const footer = (
    <ButtonPair
      second={!text && { label: t('play.skip'), onPress: () => send({}) }}
      main={{
        label: t('common:send'),
        icon: 'send',
        disabled: !cleanText,
        onPress: () => send({ customAnswer: cleanText }),
      }}
    />
  );
  return (
    <GameFrame game={game} right={null} footer={footer}>
      <PlayerRow game={game} />
      <Card>
        <Text variant="question">{game.customQuestion}</Text>
        <TextField
          multiline
          label={t('said.yourAnswer')}
          hint={t('play.ask.reviewHint')}
          maxCharacters={ASK_REPLY_MAX_LENGTH}
          value={text}
          error={error && describeIssue(error.issues[0])}
          onChangeText={(typed) => change({ text: typed })}
        />
      </Card>
    </GameFrame>
  );
}
