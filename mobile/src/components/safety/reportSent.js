import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/toasts.js';
import { blockMember } from '../../store/blocks.js';
import { useWrite } from '../../store/index.js';
import { Button, EmptyState, Screen } from '../ui/index.js';

/** Thanks the reporter and offers to block. */
export function ReportSent({ userId, isWaiting }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const block = useWrite(blockMember);

  async function blockAndLeave() {
    if (!(await block({ userId }))) return;
    showToast(t('report.blocked'));
    // The screens below show someone who is now hidden.
    navigation.popToTop();
  }

  return (
    <Screen
      scroll
      footer={
        <>
          <Button
            variant="danger"
            icon="ban-outline"
            label={t('report.block')}
            onPress={blockAndLeave}
          />
          <Button variant="ghost" label={t('common:done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('report.thanks')}
        message={`${t(isWaiting ? 'report.waiting' : 'report.received')}\n\n${t('report.blockOffer')}`}
      />
    </Screen>
  );
}
