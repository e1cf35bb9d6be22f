import { useTranslation } from 'react-i18next';
import { ANSWERS_FOR_ARCHETYPE as needed } from '#core/limits.js';
import { CountMeter } from './countMeter.js';

export function FormingMeter({ answerCount }) {
  const { t } = useTranslation('questions-ui');
  const count = Math.min(answerCount, needed);
  return <CountMeter label={t('forming', { count, needed })} count={count} needed={needed} />;
}
