import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/index.js';
import { useIsOffline } from '../../store/index.js';
import { EmptyState } from './emptyState.js';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (error?.status === 404)
    return <EmptyState icon="eye-off-outline" title={t('errors:notFound')} />;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={describeError(error)}
      message={isOffline && t('offlineHint')}
      action={onRetry && { label: t('retry'), icon: 'refresh', variant: 'soft', onPress: onRetry }}
    />
  );
}
