import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs.js';
import { removeConnection } from '../../../store/connections.js';
import { useWrite } from '../../../store/index.js';

/** The menu entry that ends a connection, after asking. */
export function useRemoveAction({ id: userId, displayName: name }, connectionId) {
  const { t } = useTranslation('profile');
  const { confirm } = useDialogs();
  const remove = useWrite(removeConnection);

  async function confirmRemoval() {
    const isSure = await confirm({
      title: t('menu.removeTitle', { name }),
      message: t('menu.removeMessage'),
      confirmLabel: t('menu.remove'),
      destructive: true,
    });
    if (isSure) remove({ userId, connectionId });
  }

  return { label: t('menu.remove'), icon: 'person-remove-outline', onPress: confirmRemoval };
}
