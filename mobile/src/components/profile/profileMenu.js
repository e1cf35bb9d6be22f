import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { removeConnection } from '../../store/connections.js';
import { useWrite } from '../../store/index.js';
import { useConfirmBlock } from '../safety/hooks/useConfirmBlock.js';
import { IconButton } from '../ui/index.js';

/** The "•••" of someone else's profile. */
export function ProfileMenu({ profile }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { confirm, menu } = useDialogs();
  const remove = useWrite(removeConnection);
  const confirmBlock = useConfirmBlock();
  const { id: userId, displayName: name, relation } = profile;

  async function confirmRemoval() {
    const isSure = await confirm({
      title: t('menu.removeTitle', { name }),
      message: t('menu.removeMessage'),
      confirmLabel: t('menu.remove'),
      destructive: true,
    });
    if (isSure) remove({ userId, connectionId: relation.connectionId });
  }

  async function block() {
    if (await confirmBlock(profile)) navigation.popToTop();
  }

  const betweenConnections = [
    {
      label: t('menu.history'),
      icon: 'dice-outline',
      onPress: () => navigation.navigate('GameHistory', { userId }),
    },
    { label: t('menu.remove'), icon: 'person-remove-outline', onPress: confirmRemoval },
  ];
  const actions = [
    ...(relation.state === 'connected' ? betweenConnections : []),
    {
      label: t('menu.report'),
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate('Report', { targetType: 'user', targetId: userId, userId }),
    },
    { label: t('menu.block'), icon: 'ban-outline', destructive: true, onPress: block },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common:options')}
      onPress={() => menu({ title: name, actions })}
    />
  );
}
