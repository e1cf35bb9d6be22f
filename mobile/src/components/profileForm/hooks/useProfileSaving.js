import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../i18n/index.js';
import { useSaveProfile } from '../../../store/index.js';

/** Saves a profile form with its photos. `problem` says why the last attempt did not go through. */
export function useProfileSaving({ form, uploads, fixedFields, onSaved }) {
  const { t } = useTranslation('onboarding');
  const [saveProfile, { isLoading, error }] = useSaveProfile();
  const [attempted, setAttempted] = useState(false);

  const obstacle =
    (!form.isValid && t('basics.incomplete')) ||
    (uploads.isUploading && t('fields.photosUploading')) ||
    uploads.failure;

  const submit = form.submit(async (fields) => {
    if (obstacle) return;
    const photoKeys = uploads.uploaded.map(({ key }) => key);
    const reply = await saveProfile({ ...fields, ...fixedFields, photoKeys });
    if (!reply.error) onSaved();
  });

  return {
    isSaving: isLoading,
    problem: (attempted && obstacle) || (error && describeError(error)),
    save() {
      setAttempted(Boolean(obstacle));
      return submit();
    },
  };
}
