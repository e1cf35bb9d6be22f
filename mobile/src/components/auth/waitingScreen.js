import { useTranslation } from 'react-i18next';
import { useAccountLoading, useSession } from '../../store/index.js';
import { Button, ErrorState, LoadingState, Screen } from '../ui/index.js';

/** Between signing in and the first word of the account on this device. */
export function WaitingScreen() {
  const { t } = useTranslation('settings');
  const { error, retry } = useAccountLoading();
  const { signOut } = useSession();
  return (
    <Screen
      header={null}
      footer={error && <Button variant="ghost" label={t('account.signOut')} onPress={signOut} />}
    >
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
