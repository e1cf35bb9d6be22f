import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/index.js';
import { AccountActions } from '../settings/accountActions.js';
import { EmptyState, Screen } from '../ui/index.js';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation('safety');
  const reason = t(`reasons.${useAccount()?.suspensionReason ?? 'other'}`);
  return (
    <Screen scroll header={null}>
      <EmptyState
        icon="pause-circle-outline"
        title={t('suspended.title')}
        message={t('suspended.message', { reason })}
        action={{
          variant: 'secondary',
          label: t('suspended.rules'),
          onPress: () => navigation.navigate('About'),
        }}
      />
      <AccountActions />
    </Screen>
  );
}
