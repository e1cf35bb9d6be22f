import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { Avatar } from './avatar.js';
import { ListRow } from './listRow.js';

/** A `ListRow` with a member's avatar and name. */
export function MemberRow({ member, avatarSize, style, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      strong
      left={<Avatar member={member} size={avatarSize} />}
      title={member?.displayName ?? t('formerMember')}
      subtitleLines={2}
      trailing={null}
      style={[styles.row, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
