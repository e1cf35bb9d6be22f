import { useState } from 'react';
import { markGameSeen } from '../../store/games.js';
import { useWrite } from '../../store/index.js';
import { Button, Card, Text } from '../ui/index.js';
import { CardFan } from './cardFan.js';
import { CardTurning } from './cardTurning.js';
import { ChoiceList } from './choiceList.js';
import { GameFrame } from './gameFrame.js';
import { useCatalogue } from './hooks/useCatalogue.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { MarkList } from './markList.js';
import { NextMoves } from './nextMoves.js';
import { ScoreCard } from './scoreCard.js';
import { stageOf } from './utils/stage.js';

/** The guesser's side of a played round: cards locked, then ready to turn, then face up. */
export function GuesserResult({ game }) {
  const { t } = useGameTexts(game);
  const questionOf = useCatalogue();
  const markSeen = useWrite(markGameSeen);
  const [isTurning, setIsTurning] = useState(false);
  const stage = stageOf(game);
  if (isTurning && stage === 'turning') {
    return <CardTurning game={game} onDone={() => markSeen({ gameId: game.id })} />;
  }

  const footer =
    stage === 'turning' ? (
      <Button icon="sparkles" label={t('turn.begin')} onPress={() => setIsTurning(true)} />
    ) : (
      <NextMoves game={game} />
    );
  return (
    <GameFrame game={game} footer={footer}>
      <ScoreCard game={game} />
      {stage === 'guessed' ? (
        <MarkList game={game} />
      ) : (
        <Card aria-live="polite">
          <CardFan
            areas={game.questionIds.map((id) => questionOf(id).area)}
            icon={stage === 'withheld' ? 'lock-closed' : undefined}
          />
          <Text variant="question" center>
            {t(`cards.${stage}.title`)}
          </Text>
          <Text variant="secondary" center>
            {t(`cards.${stage}.message`)}
          </Text>
        </Card>
      )}
      {stage === 'withheld' && (
        <ChoiceList game={game} values={game.guesses} label={t('said.yourGuess')} />
      )}
    </GameFrame>
  );
}
