import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { levelOf } from '#core/compatibilityLevels.js';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { useDialogs } from '../../../context/dialogs.js';
import { useOwnMember } from '../../../store/index.js';

function whoMustAnswer(me, member) {
  if (me.archetypeId) return 'them';
  return member.archetypeId ? 'you' : 'both';
}

/** The words for one's score with a member, and what tapping it does. */
export function useScore(member) {
  const { t } = useTranslation('compatibility');
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const me = useOwnMember();
  const { id, displayName: name, compatibility: score } = member;

  if (score !== null) {
    const level = t(`levels.${levelOf(score)}.name`);
    return {
      figure: String(score),
      words: level,
      label: t('score.label', { name, score, level }),
      open: () => navigation.navigate('Comparison', { userId: id }),
    };
  }

  const who = whoMustAnswer(me, member);
  const reason = t(`missing.${who}.reason`, { name, needed: ANSWERS_FOR_ARCHETYPE });
  const answer = () => navigation.navigate('Questions');

  async function explain() {
    const notice = { title: t('missing.title'), message: reason };
    if (who === 'them') dialogs.inform(notice);
    else if (await dialogs.confirm({ ...notice, confirmLabel: t('missing.answer') })) answer();
  }

  return {
    figure: '—',
    words: t(`missing.${who}.short`),
    label: `${t('missing.title')}. ${reason}`,
    open: explain,
    reason,
    answer: who === 'them' ? null : answer,
  };
}
