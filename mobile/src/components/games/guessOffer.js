import { useTranslation } from 'react-i18next';
import { showError } from '../../context/toasts.js';
import { useNewAnswersWatch, useNudge } from '../../store/games.js';
import { Button, Text } from '../ui/index.js';
import { useStartGuess } from './hooks/useStartGuess.js';

/** The way into a round, or, when the answers have run out, the nudge. */
export function GuessOffer({ record, move }) {
  const { t } = useTranslation('games');
  const { member, yours, nudged } = record;
  const name = member.displayName;
  const [start, isStarting] = useStartGuess(member.id, move);
  const [nudge, { isLoading: isNudging }] = useNudge();
  useNewAnswersWatch(member.id, nudged && yours.roundsLeft === 0);

  if (yours.openGameId || yours.roundsLeft > 0) {
    const label = t(yours.openGameId ? 'offer.continue' : 'offer.start');
    return <Button icon="sparkles" label={label} busy={isStarting} onPress={start} />;
  }
  return (
    <>
      <Text variant="label" center>
        {t('offer.ranOut', { name })}
      </Text>
      <Button
        variant="secondary"
        icon={nudged ? 'checkmark' : 'hand-left-outline'}
        label={t(nudged ? 'offer.nudged' : 'offer.nudge')}
        disabled={nudged}
        busy={isNudging}
        onPress={() => nudge({ userId: member.id }).unwrap().catch(showError)}
      />
    </>
  );
}
