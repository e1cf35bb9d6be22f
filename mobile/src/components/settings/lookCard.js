import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/schemas/auth.js';
import { APPEARANCES } from '#core/schemas/preferences.js';
import { Card, Labelled, Segmented } from '../ui/index.js';
import { ThemePicker } from './themePicker.js';

export function LookCard({ preferences, onChange }) {
  const { t } = useTranslation('settings');
  const languages = [
    { value: 'system', label: t('look.system') },
    ...LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) })),
  ];
  return (
    <Card roomy title={t('look.title')}>
      <Labelled label={t('look.language')}>
        <Segmented
          label={t('look.language')}
          options={languages}
          value={preferences.language}
          onChange={(language) => onChange({ language })}
        />
      </Labelled>
      <ThemePicker value={preferences.theme} onChange={(theme) => onChange({ theme })} />
      <Labelled label={t('look.appearance')}>
        <Segmented
          label={t('look.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`look.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => onChange({ appearance })}
        />
      </Labelled>
    </Card>
  );
}
