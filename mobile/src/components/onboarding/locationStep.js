import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/toasts.js';
import { useTurnOnLocation } from '../../store/index.js';
import { Card, EmptyState, ListRow } from '../ui/index.js';
import { StepScreen } from './stepScreen.js';

const FACTS = {
  rounded: 'shield-checkmark-outline',
  bands: 'eye-off-outline',
  without: 'sparkles-outline',
};

export function LocationStep({ onDone }) {
  const { t } = useTranslation('onboarding');
  const turnOnLocation = useTurnOnLocation();
  const [isAsking, setIsAsking] = useState(false);

  async function allow() {
    setIsAsking(true);
    const outcome = await turnOnLocation().catch(() => 'unavailable');
    if (outcome !== 'on') showToast(t('location.later'));
    onDone();
  }

  return (
    <StepScreen
      step="location"
      back={{ label: t('location.skip'), onPress: onDone }}
      next={{ label: t('location.allow'), busy: isAsking, onPress: allow }}
    >
      <Card roomy>
        <EmptyState icon="location" style={{ paddingBottom: 0 }} />
        {Object.entries(FACTS).map(([fact, icon]) => (
          <ListRow key={fact} icon={icon} title={t(`location.${fact}`)} />
        ))}
      </Card>
    </StepScreen>
  );
}
