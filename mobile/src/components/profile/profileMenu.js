import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { useSafetyActions } from '../safety/hooks/useSafetyActions.js';
import { IconButton } from '../ui/index.js';
import { useRemoveAction } from './hooks/useRemoveAction.js';

/** The "•••" of someone else's profile. */
export function ProfileMenu({ profile }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { id: userId, displayName, relation } = profile;
  const remove = useRemoveAction(profile, relation.connectionId);
  const { report, block } = useSafetyActions(profile, { onBlocked: () => navigation.popToTop() });

  const history = {
    label: t('menu.history'),
    icon: 'dice-outline',
    onPress: () => navigation.navigate('GameHistory', { userId }),
  };
  const actions = [...(relation.state === 'connected' ? [history, remove] : []), report, block];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common:options')}
      onPress={() => menu({ title: displayName, actions })}
    />
  );
}
