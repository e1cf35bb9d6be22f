import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { haptic } from '../../device/haptics';
import { Button } from '../ui/index.js';
import { Dealt } from './dealt.js';
import { FlipCard } from './flipCard.js';
import { GameFrame } from './gameFrame.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { StepBar } from './stepBar.js';
import { verdictOf, VERDICTS } from './utils/verdict.js';

/** A revealed round, one face-down card at a time. */
export function CardTurning({ game, onDone }) {
  const { t } = useGameTexts(game);
  const [step, setStep] = useState(0);
  const [turnedCount, setTurnedCount] = useState(0);
  const looks = game.marks.map((mark) => VERDICTS[verdictOf(mark)]);
  const isTurned = turnedCount > step;

  function turn() {
    haptic(looks[step].haptic);
    setTurnedCount(step + 1);
  }

  function nextMove() {
    if (!isTurned) return { label: t('turn.one'), onPress: turn };
    if (turnedCount === looks.length) return { label: t('turn.finish'), onPress: onDone };
    return { label: t('turn.next'), onPress: () => setStep(step + 1) };
  }

  const move = nextMove();
  return (
    <GameFrame
      game={game}
      right={<Button compact variant="ghost" label={t('turn.all')} onPress={onDone} />}
      footer={<Button {...move} />}
    >
      <StepBar step={step} tones={looks.map(({ tone }, place) => place < turnedCount && tone)} />
      <Dealt key={step} style={styles.table}>
        <FlipCard game={game} mark={game.marks[step]} isTurned={isTurned} onTurn={turn} />
      </Dealt>
    </GameFrame>
  );
}

const styles = StyleSheet.create({ table: { flexGrow: 1 } });
