import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { makeStyles } from '../../context/theme.js';
import { useSafetyActions } from '../safety/hooks/useSafetyActions.js';
import { BackHeader, IconButton, MemberRow, Text } from '../ui/index.js';
import { useIsTyping } from './hooks/typing.js';

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const isTyping = useIsTyping(conversation);
  const { member, memberHidden, readOnly } = conversation;
  const { id: userId, displayName, archetypeId } = member;
  const { report, block } = useSafetyActions(member, { onBlocked: () => navigation.popToTop() });
  const openProfile = () => navigation.navigate('Profile', { userId });

  const actions = [
    !memberHidden && { label: t('menu.profile'), icon: 'person-outline', onPress: openProfile },
    !readOnly && {
      label: t('profile:menu.history'),
      icon: 'dice-outline',
      onPress: () => navigation.navigate('GameHistory', { userId }),
    },
    report,
    block,
  ];

  const status = isTyping ? t('typing') : archetypeId && t(`patterns:${archetypeId}.name`);

  return (
    <View style={styles.header}>
      <BackHeader
        right={
          displayName !== null && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:options')}
              onPress={() => menu({ title: displayName, actions })}
            />
          )
        }
      >
        <MemberRow
          member={member}
          avatarSize={40}
          subtitle={
            status && (
              <Text variant="caption" tone={isTyping ? 'accent' : 'muted'} numberOfLines={1}>
                {status}
              </Text>
            )
          }
          onPress={memberHidden ? undefined : openProfile}
        />
      </BackHeader>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
