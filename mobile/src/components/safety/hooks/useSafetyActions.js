import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../context/dialogs.js';
import { blockMember } from '../../../store/blocks.js';
import { useWrite } from '../../../store/index.js';

/** The menu entries Report and Block, for a member or for a target that they wrote. */
export function useSafetyActions(
  { id: userId, displayName: name },
  { targetType = 'user', targetId = userId, onBlocked },
) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const block = useWrite(blockMember);

  async function confirmBlock() {
    const isSure = await confirm({
      title: t('menu.blockTitle', { name }),
      message: t('menu.blockMessage'),
      confirmLabel: t('menu.block'),
      destructive: true,
    });
    if (isSure && (await block({ userId }))) onBlocked?.();
  }

  return {
    report: {
      label: t('menu.report'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType, targetId, userId }),
    },
    block: {
      label: t('menu.block'),
      icon: 'ban-outline',
      destructive: true,
      onPress: confirmBlock,
    },
  };
}
