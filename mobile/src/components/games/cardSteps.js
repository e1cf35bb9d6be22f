import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { haptic } from '../../device/haptics';
import { useGameDraft } from '../../store/games.js';
import { QuestionCard } from '../questions/questionCard.js';
import { Avatar, Text } from '../ui/index.js';
import { ButtonPair } from './buttonPair.js';
import { ChoiceList } from './choiceList.js';
import { Dealt } from './dealt.js';
import { GameFrame } from './gameFrame.js';
import { useCatalogue } from './hooks/useCatalogue.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { StepBar } from './stepBar.js';

/** A game's questions one card at a time, then a review. Only an Ask's may be skipped. */
export function CardSteps({ game, onSubmit }) {
  const { t } = useGameTexts(game);
  const questionOf = useCatalogue();
  const scroll = useRef(null);
  const [{ step, values, hasReviewed }, change] = useGameDraft(game.id);
  const { mode, questionIds } = game;
  const reviewStep = questionIds.length;
  const questionId = questionIds[step];
  const value = values[questionId];

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const goTo = (nextStep) =>
    change({ step: nextStep, hasReviewed: hasReviewed || nextStep === reviewStep });

  function choose(chosen) {
    haptic('select');
    const isTakenBack = mode === 'ask' && chosen === value;
    change({ values: { ...values, [questionId]: isTakenBack ? undefined : chosen } });
  }

  function submit() {
    haptic('heavy');
    onSubmit(values);
  }

  function mainButton() {
    if (!questionId) {
      const icon = mode === 'guess' ? 'lock-closed' : 'send';
      return { label: t(`play.${mode}.submit`), icon, onPress: submit };
    }
    const nextStep = hasReviewed ? reviewStep : step + 1;
    const onward = nextStep === reviewStep ? 'play.review' : 'common:next';
    return {
      label: t(mode === 'ask' && !value ? 'play.skip' : onward),
      disabled: mode === 'guess' && !value,
      onPress: () => goTo(nextStep),
    };
  }

  const previous = step > 0 && { label: t('play.previous'), onPress: () => goTo(step - 1) };
  return (
    <GameFrame
      game={game}
      right={null}
      scrollRef={scroll}
      footer={<ButtonPair second={questionId && previous} main={mainButton()} />}
    >
      <StepBar step={step} tones={questionIds.map((id) => values[id] && 'accent')} />
      <View style={styles.lead}>
        <Avatar member={game.member} size={44} />
        <View style={styles.words}>
          <Text variant="strong">{t(`play.${mode}.${questionId ? 'lead' : 'reviewTitle'}`)}</Text>
          <Text variant="secondary">
            {questionId
              ? t('cardOf', { number: step + 1, total: reviewStep })
              : t(`play.${mode}.reviewHint`)}
          </Text>
        </View>
      </View>
      {questionId ? (
        <Dealt key={questionId}>
          <QuestionCard question={questionOf(questionId)} value={value} onChange={choose} />
        </Dealt>
      ) : (
        <ChoiceList
          game={game}
          values={values}
          label={t(mode === 'guess' ? 'said.yourGuess' : 'said.yourAnswer')}
          onEdit={goTo}
        />
      )}
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
