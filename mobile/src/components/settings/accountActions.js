import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { useTheme } from '../../context/theme.js';
import { showError, showToast } from '../../context/toasts.js';
import { useDeleteAccount, useDownloadData } from '../../store/accountData.js';
import { useAccount, useSession } from '../../store/index.js';
import { Card, ListRow, Text } from '../ui/index.js';

/** Download, sign out and, set apart, delete. A suspended member has these too. */
export function AccountActions() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { confirm } = useDialogs();
  const account = useAccount();
  const { signOut } = useSession();
  const downloadData = useDownloadData();
  const deleteAccount = useDeleteAccount();
  const [running, setRunning] = useState(null);

  /** A row's props. It asks `question` first if there is one, and spins while `work` runs. */
  const action = (name, work, question) => ({
    title: t(`account.${name}`),
    disabled: running !== null,
    trailing: running === name && <ActivityIndicator aria-hidden color={colors.accent} />,
    async onPress() {
      if (question && !(await confirm(question))) return;
      setRunning(name);
      await work().catch(showError);
      setRunning(null);
    },
  });

  const signingOut = action('signOut', signOut, {
    title: t('account.signOutTitle'),
    message: t('account.signOutMessage'),
    confirmLabel: t('account.signOut'),
  });
  const deleting = action(
    'delete',
    () => deleteAccount().then(() => showToast(t('account.deleted'))),
    {
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.deleteConfirm'),
      destructive: true,
    },
  );

  return (
    <>
      <Card title={t('account.title')}>
        {Boolean(account?.email) && <Text variant="secondary">{account.email}</Text>}
        <ListRow icon="download-outline" {...action('download', downloadData)} />
        <ListRow icon="log-out-outline" {...signingOut} />
      </Card>
      <Card>
        <ListRow destructive icon="trash-outline" {...deleting} />
      </Card>
    </>
  );
}
