import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/index.js';
import { EmptyState } from '../ui/index.js';

/** Shown from the 20th answer until the server has scored it. */
export function AwaitingArchetype({ onKeepAnswering }) {
  const { t } = useTranslation('questions-ui');
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t(isOffline ? 'flow.offlineTitle' : 'flow.readingTitle')}
      message={isOffline && t('flow.offlineMessage')}
      action={{ label: t('keepAnswering'), variant: 'soft', onPress: onKeepAnswering }}
    />
  );
}
