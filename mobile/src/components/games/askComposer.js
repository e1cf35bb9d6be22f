import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { CUSTOM_QUESTION_MAX_LENGTH, GAME_QUESTIONS } from '#core/limits.js';
import { customQuestion } from '#core/schemas/games.js';
import { showError } from '../../context/toasts.js';
import { useStartGame } from '../../store/games.js';
import { Button, Screen, Segmented, TextField, useForm, useLeaveGuard } from '../ui/index.js';
import { BankPicker } from './bankPicker.js';

const ownQuestion = z.object({ customQuestion });

export function AskComposer({ member, onBack }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const [source, setSource] = useState('bank');
  const [questionIds, setQuestionIds] = useState([]);
  const form = useForm(ownQuestion, { customQuestion: '' });
  const leave = useLeaveGuard(form.isDirty);
  const [startGame, { isLoading }] = useStartGame();

  async function send(questions) {
    const { data, error } = await startGame({ mode: 'ask', partnerId: member.id, ...questions });
    if (error) showError(error);
    else leave(() => navigation.replace('Game', { gameId: data.id }));
  }

  const sendButton =
    source === 'bank'
      ? {
          label: t('compose.sendChosen', { chosen: questionIds.length, max: GAME_QUESTIONS }),
          disabled: questionIds.length === 0,
          onPress: () => send({ questionIds }),
        }
      : { label: t('common:send'), onPress: form.submit(send) };

  return (
    <Screen
      scroll
      title={t('compose.title', { name: member.displayName })}
      // With typed text, Back leaves the whole screen, which is what the guard asks about.
      onBack={form.isDirty ? undefined : onBack}
      footer={<Button icon="send" busy={isLoading} {...sendButton} />}
    >
      <Segmented
        label={t('compose.source')}
        options={['bank', 'own'].map((value) => ({ value, label: t(`compose.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {source === 'bank' ? (
        <BankPicker chosenIds={questionIds} onChange={setQuestionIds} />
      ) : (
        <TextField
          multiline
          autoFocus
          label={t('compose.question')}
          placeholder={t('compose.placeholder')}
          maxCharacters={CUSTOM_QUESTION_MAX_LENGTH}
          {...form.field('customQuestion')}
        />
      )}
    </Screen>
  );
}
