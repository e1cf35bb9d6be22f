import { Card, Text } from '../ui/index.js';
import { ChoiceList } from './choiceList.js';
import { GameFrame } from './gameFrame.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { useSeenOnView } from './hooks/useSeenOnView.js';
import { NextMoves } from './nextMoves.js';
import { PlayerRow } from './playerRow.js';
import { Said } from './said.js';
import { isStarter } from './utils/stage.js';

/** An Ask's questions, with the answers once there are any. */
export function AskResult({ game }) {
  const { t } = useGameTexts(game);
  useSeenOnView(game);
  const label = t(isStarter(game) ? 'said.theirAnswer' : 'said.yourAnswer');
  return (
    <GameFrame game={game} footer={<NextMoves game={game} />}>
      <PlayerRow game={game} />
      <ChoiceList game={game} values={game.answers} label={label} />
      {game.customQuestion && (
        <Card>
          <Text variant="question">{game.customQuestion}</Text>
          {game.customAnswer ? (
            <Said label={label}>{game.customAnswer}</Said>
          ) : (
            game.answers && <Text variant="secondary">{t('skipped')}</Text>
          )}
        </Card>
      )}
    </GameFrame>
  );
}
