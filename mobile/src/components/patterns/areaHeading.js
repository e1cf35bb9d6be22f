import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../context/theme.js';
import { Icon, Text } from '../ui/index.js';
import { AREA_ICONS } from './areaIcons.js';

export function AreaHeading({ area }) {
  const { t } = useTranslation('questions-ui');
  const { strong } = useTheme().area[area];
  return (
    <View>
      <View style={styles.name}>
        <Icon name={AREA_ICONS[area]} color={strong} />
        <Text variant="heading" color={strong}>
          {t(`patterns:areas.${area}`)}
        </Text>
      </View>
      <Text variant="secondary">{t(`areaAbout.${area}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
