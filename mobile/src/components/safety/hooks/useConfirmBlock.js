import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs.js';
import { blockMember } from '../../../store/blocks.js';
import { useWrite } from '../../../store/index.js';

/** Gives `confirmBlock(member)`, which asks first and says whether the member is now blocked. */
export function useConfirmBlock() {
  const { t } = useTranslation('feed');
  const { confirm } = useDialogs();
  const block = useWrite(blockMember);
  return async ({ id: userId, displayName: name }) => {
    const isSure = await confirm({
      title: t('menu.blockTitle', { name }),
      message: t('menu.blockMessage'),
      confirmLabel: t('menu.block'),
      destructive: true,
    });
    return isSure && Boolean(await block({ userId }));
  };
}
