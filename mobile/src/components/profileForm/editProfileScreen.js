import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/toasts.js';
import { useAccount } from '../../store/index.js';
import { Button, Card, ErrorText, Screen, useForm, useLeaveGuard } from '../ui/index.js';
import { BioField } from './bioField.js';
import { usePhotoUploads } from './hooks/usePhotoUploads.js';
import { useProfileSaving } from './hooks/useProfileSaving.js';
import { MatchingFields } from './matchingFields.js';
import { NameField } from './nameField.js';
import { PhotosField } from './photosField.js';
import { editableProfile } from './utils/profileSchemas.js';

export function EditProfileScreen() {
  const { t } = useTranslation('onboarding');
  const { displayName, bio, gender, intent, interestedIn, birthDate, photoKeys, photoUrls } =
    useAccount();
  const form = useForm(editableProfile, { displayName, bio, gender, intent, interestedIn });
  const uploads = usePhotoUploads(photoKeys.map((key, index) => ({ key, url: photoUrls[index] })));

  const photosChanged = uploads.photos.map(({ id }) => id).join() !== photoKeys.join();
  const leave = useLeaveGuard(form.isDirty || photosChanged);

  const { save, isSaving, problem } = useProfileSaving({
    form,
    uploads,
    fixedFields: { birthDate },
    onSaved() {
      showToast(t('edit.saved'));
      leave();
    },
  });

  return (
    <Screen
      scroll
      title={t('edit.title')}
      footer={
        <>
          <ErrorText>{problem}</ErrorText>
          <Button label={t('common:save')} busy={isSaving} onPress={save} />
        </>
      }
    >
      <Card>
        <PhotosField uploads={uploads} />
      </Card>
      <Card roomy>
        <NameField form={form} />
        <BioField form={form} />
        <MatchingFields form={form} />
      </Card>
    </Screen>
  );
}
