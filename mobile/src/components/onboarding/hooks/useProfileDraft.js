import { useEffect } from 'react';
import { useSavedValue } from '../../../store/index.js';
import { usePhotoUploads } from '../../profileForm/hooks/usePhotoUploads.js';
import { checkBirthDate, newProfile } from '../../profileForm/utils/profileSchemas.js';
import { useForm } from '../../ui/index.js';

const BLANK = {
  displayName: '',
  birthDate: { day: '', month: '', year: '' },
  gender: null,
  intent: null,
  interestedIn: [],
  bio: '',
};

/** The new profile, kept on the device as it is typed, but only while its birth date is an adult's. */
export function useProfileDraft(now) {
  const [draft, saveDraft] = useSavedValue('profileDraft');
  const form = useForm(newProfile(now), draft?.values ?? BLANK);
  const uploads = usePhotoUploads(draft?.photos ?? []);

  const isAdult = checkBirthDate(form.values.birthDate, now).success;
  const draftText = JSON.stringify(
    isAdult ? { values: form.values, photos: uploads.uploaded } : undefined,
  );
  useEffect(() => {
    saveDraft(draftText && JSON.parse(draftText));
  }, [draftText, saveDraft]);

  return { form, uploads, discard: () => saveDraft(undefined) };
}
