import { useTranslation } from 'react-i18next';
import { BIO_MAX_LENGTH } from '#core/limits.js';
import { TextField } from '../ui/index.js';

export function BioField({ form }) {
  const { t } = useTranslation('onboarding');
  return (
    <TextField
      multiline
      label={t('fields.bio')}
      placeholder={t('fields.bioPrompt')}
      maxCharacters={BIO_MAX_LENGTH}
      {...form.field('bio')}
    />
  );
}
