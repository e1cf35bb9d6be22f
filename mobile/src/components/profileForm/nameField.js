import { useTranslation } from 'react-i18next';
import { NAME_MAX_LENGTH } from '#core/limits.js';
import { TextField } from '../ui/index.js';

export function NameField({ form }) {
  const { t } = useTranslation('onboarding');
  return (
    <TextField
      label={t('fields.name')}
      maxCharacters={NAME_MAX_LENGTH}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      {...form.field('displayName')}
    />
  );
}
