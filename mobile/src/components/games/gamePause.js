import { StyleSheet } from 'react-native';
import { useGameDraft } from '../../store/games.js';
import { useIsOffline } from '../../store/index.js';
import { Chip, EmptyState } from '../ui/index.js';
import { CardFan } from './cardFan.js';
import { GameFrame } from './gameFrame.js';
import { useGameTexts } from './hooks/useGameTexts.js';
import { NextMoves } from './nextMoves.js';
import { Said } from './said.js';
import { stageOf } from './utils/stage.js';

const ICONS = { sending: 'lock-closed', beingGuessed: 'help', expired: 'hourglass-outline' };

/** A game with nothing to show: a move on its way, the other player guessing, or time run out. */
export function GamePause({ game }) {
  const { t, when } = useGameTexts(game);
  const isOffline = useIsOffline();
  const [{ text: unsentText }] = useGameDraft(game.id);
  const stage = stageOf(game);
  const isSending = stage === 'sending';
  return (
    <GameFrame game={game} footer={!isSending && <NextMoves game={game} />}>
      <EmptyState
        picture={<CardFan icon={ICONS[stage]} />}
        title={t(`pause.${stage}.title`)}
        message={(!isSending || isOffline) && t(`pause.${stage}.message`)}
      >
        {stage === 'beingGuessed' && (
          <Chip icon="time-outline" label={when} style={styles.centered} />
        )}
      </EmptyState>
      {Boolean(unsentText) && <Said label={t('said.yourAnswer')}>{unsentText}</Said>}
    </GameFrame>
  );
}

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
