import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useBackButton } from '../../device/useBackButton.js';
import { IconButton } from './iconButton.js';
import { Text } from './text.js';

/** A stacked screen's header. `children` take the title's place. */
export function BackHeader({ title, right, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackButton(onBack);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.middle}>
        {children ??
          (Boolean(title) && (
            <Text variant="heading" aria-level={1} numberOfLines={1}>
              {title}
            </Text>
          ))}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  middle: { flex: 1 },
});
