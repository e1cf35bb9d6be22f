import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../context/theme.js';
import { useReaction } from '../../../store/reactions.js';
import { CountButton } from '../countButton.js';
import { useFlourish } from '../hooks/useFlourish.js';
import { useSendReaction } from '../hooks/useSendReaction.js';
import { Bloom } from './bloom.js';
import { Heartbeat } from './heartbeat.js';
import { ReactionGlyph } from './reactionGlyph.js';

const SIZE = 28;
const FLOURISHES = { flower: Bloom, heart: Heartbeat };

export function ReactionButton({ post, kind }) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const { isOn, count } = useReaction(post, kind);
  const send = useSendReaction(post, kind);
  const isPlaying = useFlourish(post.id, isOn);
  // The count and colour show in the tap's own frame; the flourish, dear to mount, in a later one.
  const hasBegun = useDeferredValue(isPlaying) && isPlaying;
  const Flourish = FLOURISHES[kind];
  return (
    <CountButton
      aria-label={t(`${kind}.${isOn ? 'sent' : 'send'}`, { total: t(`${kind}.count`, { count }) })}
      aria-pressed={isOn}
      count={count}
      tone={isOn ? kind : 'muted'}
      onPress={() => send(!isOn)}
      style={isOn && { backgroundColor: colors[`${kind}Soft`] }}
    >
      {hasBegun ? (
        <Flourish size={SIZE} />
      ) : (
        <ReactionGlyph kind={kind} isOn={isOn && !isPlaying} size={SIZE} />
      )}
    </CountButton>
  );
}
