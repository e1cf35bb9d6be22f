import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { haptic } from '../../../device/haptics.js';
import { useWrite } from '../../../store/index.js';
import { reactionOn, setReaction } from '../../../store/reactions.js';
import { BEAT_GAP } from '../reactions/heartbeat.js';

/** Each as `[feel, delay]`: a flower opens in three light touches, and a heart beats twice. */
const HAPTICS = {
  flower: [
    ['soft', 0],
    ['soft', 90],
    ['light', 180],
  ],
  heart: [
    ['medium', 0],
    ['heavy', BEAT_GAP],
  ],
  takenBack: [['select', 0]],
};

/** Gives `send(on)`, which is felt and announced as well as queued. */
export function useSendReaction(post, kind) {
  const { t } = useTranslation('feed');
  const queue = useWrite(setReaction);
  return (on) => {
    queue({ postId: post.id, kind, on });
    for (const [feel, delay] of HAPTICS[on ? kind : 'takenBack']) setTimeout(haptic, delay, feel);
    const total = t(`${kind}.count`, { count: reactionOn(post, kind, on).count });
    AccessibilityInfo.announceForAccessibility(
      t(`${kind}.${on ? 'sent' : 'takenBack'}`, { total }),
    );
  };
}
