import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { showError } from '../../context/toasts.js';
import { unblockMember, useBlockedMembers } from '../../store/blocks.js';
import { useWrite } from '../../store/index.js';
import { Button, EmptyState, MemberRow, PagedList, Screen } from '../ui/index.js';

export function BlockedScreen() {
  const { t } = useTranslation('settings');
  const { confirm } = useDialogs();
  const blocked = useBlockedMembers();
  const unblock = useWrite(unblockMember);

  async function askToUnblock({ id, displayName }) {
    const isSure = await confirm({
      title: t('blocked.unblockTitle', { name: displayName ?? t('common:formerMember') }),
      message: t('blocked.unblockMessage'),
      confirmLabel: t('blocked.unblock'),
    });
    if (isSure) await unblock({ userId: id }).catch(showError);
  }

  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        query={blocked}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            right={
              <Button
                compact
                variant="soft"
                label={t('blocked.unblock')}
                onPress={() => askToUnblock(item)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
