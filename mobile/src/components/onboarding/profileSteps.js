import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../device/useBackButton.js';
import { useSession } from '../../store/index.js';
import { BioField } from '../profileForm/bioField.js';
import { BirthDateField } from '../profileForm/birthDateField.js';
import { useProfileSaving } from '../profileForm/hooks/useProfileSaving.js';
import { MatchingFields } from '../profileForm/matchingFields.js';
import { NameField } from '../profileForm/nameField.js';
import { PhotosField } from '../profileForm/photosField.js';
import { Card, Text } from '../ui/index.js';
import { useProfileDraft } from './hooks/useProfileDraft.js';
import { ProfilePreview } from './profilePreview.js';
import { StepScreen } from './stepScreen.js';

const BASICS = ['displayName', 'birthDate', 'gender', 'intent', 'interestedIn'];

/** The first two steps share one form, which reaches the server only at the end of the second. */
export function ProfileSteps({ step, goTo }) {
  const { t } = useTranslation('onboarding');
  const { signOut } = useSession();
  const [now] = useState(Date.now);
  const { form, uploads, discard } = useProfileDraft(now);
  const { save, isSaving, problem } = useProfileSaving({ form, uploads, onSaved: discard });
  const back = () => goTo('basics');
  useBackButton(step === 'profile' && back);

  if (step === 'basics') {
    return (
      <StepScreen
        key={step}
        step={step}
        error={BASICS.some(form.errorOf) && t('basics.incomplete')}
        back={{ label: t('settings:account.signOut'), onPress: signOut }}
        next={{ label: t('common:next'), onPress: () => form.check(BASICS) && goTo('profile') }}
      >
        <Card roomy>
          <NameField form={form} />
          <BirthDateField now={now} {...form.choice('birthDate')} />
          <MatchingFields form={form} />
        </Card>
      </StepScreen>
    );
  }

  return (
    <StepScreen
      key={step}
      step={step}
      error={problem}
      back={{ label: t('common:back'), onPress: back }}
      next={{ label: t('common:next'), busy: isSaving, onPress: save }}
    >
      <Card roomy>
        <Text variant="secondary">{t('profile.optional')}</Text>
        <PhotosField uploads={uploads} />
        <BioField form={form} />
      </Card>
      <ProfilePreview values={form.values} photos={uploads.uploaded} now={now} />
    </StepScreen>
  );
}
