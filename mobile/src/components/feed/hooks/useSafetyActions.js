import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmBlock } from '../../safety/hooks/useConfirmBlock.js';

/** The menu entries Report and Block, for what someone else wrote. */
export function useSafetyActions(targetType, { id: targetId, author }, onBlocked) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  return {
    report: {
      label: t('menu.report'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType, targetId, userId: author.id }),
    },
    block: {
      label: t('menu.block'),
      icon: 'ban-outline',
      destructive: true,
      onPress: async () => (await confirmBlock(author)) && onBlocked?.(),
    },
  };
}
