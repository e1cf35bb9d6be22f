import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/toasts.js';
import { haptic } from '../../device/haptics.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { useHasWaitingAnswers, useKnownArchetype, usePatternProfile } from '../../store/answers.js';

/** Where the reveal may open by itself. Anywhere else it would interrupt, so it waits. */
const STAGES = ['Questions', 'Discover', 'MyPatterns'];

/** Opens the reveal for a first archetype, however late it arrives, and announces a change of it. */
export function ArchetypeWatcher() {
  const { t } = useTranslation('questions-ui');
  const archetypeId = usePatternProfile().data?.archetypeId;
  const hasWaitingAnswers = useHasWaitingAnswers();
  const [knownId, remember] = useKnownArchetype();

  useEffect(() => {
    if (archetypeId === undefined || archetypeId === knownId) return;
    if (knownId === undefined || archetypeId === null) return void remember(archetypeId);
    if (hasWaitingAnswers) return;

    if (knownId !== null) {
      remember(archetypeId);
      const onPress = () => navigationRef.navigate('Reveal', { hasChanged: true });
      return showToast(t('reveal.changedToast', { name: t(`patterns:${archetypeId}.name`) }), {
        action: { label: t('reveal.see'), onPress },
      });
    }

    function revealIfOnStage() {
      if (!STAGES.includes(navigationRef.getCurrentRoute()?.name)) return;
      remember(archetypeId);
      haptic('success');
      navigationRef.navigate('Reveal');
    }
    revealIfOnStage();
    return navigationRef.addListener('state', revealIfOnStage);
  }, [archetypeId, knownId, hasWaitingAnswers, remember, t]);

  return null;
}
