import { haptic } from '../../device/haptics';
import { markGameSeen, revealRound, useGuessRecord } from '../../store/games.js';
import { isGone, usePreferences, useWrite } from '../../store/index.js';
import { Button, Card, ListRow, SwitchRow } from '../ui/index.js';
import { ButtonPair } from './buttonPair.js';
import { GameFrame } from './gameFrame.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { useSeenOnView } from './hooks/useSeenOnView.js';
import { MarkList } from './markList.js';
import { NextMoves } from './nextMoves.js';
import { ScoreCard } from './scoreCard.js';
import { stageOf } from './utils/stage.js';

/** The side of the member who was guessed: every mark, and whether the guesser sees them too. */
export function GuessedResult({ game }) {
  const { t } = useGameTexts(game);
  const [{ alwaysReveal }, changePreferences] = usePreferences();
  const sendReveal = useWrite(revealRound);
  const markSeen = useWrite(markGameSeen);
  const isConnected = !isGone(useGuessRecord(game.member.id).error);
  const stage = stageOf(game);
  useSeenOnView(game, stage === 'shown');

  const reveal = {
    label: t('reveal.button'),
    icon: 'eye',
    onPress() {
      haptic('success');
      sendReveal({ gameId: game.id });
    },
  };
  const keep = { label: t('reveal.keep'), onPress: () => markSeen({ gameId: game.id }) };

  return (
    <GameFrame
      game={game}
      footer={
        stage === 'deciding' ? (
          <ButtonPair second={keep} main={reveal} />
        ) : (
          <NextMoves game={game} />
        )
      }
    >
      <ScoreCard game={game} />
      <Card>
        <ListRow
          icon={game.revealed ? 'eye-outline' : 'lock-closed-outline'}
          title={t(game.revealed ? 'reveal.shown' : 'reveal.hidden')}
          subtitle={game.revealed ? undefined : t('reveal.hint')}
        />
        {stage === 'kept' && isConnected && <Button variant="soft" {...reveal} />}
        <SwitchRow
          label={t('reveal.always')}
          hint={t('reveal.alwaysHint')}
          value={alwaysReveal}
          onChange={(isOn) => changePreferences({ alwaysReveal: isOn })}
        />
      </Card>
      <MarkList game={game} />
    </GameFrame>
  );
}
