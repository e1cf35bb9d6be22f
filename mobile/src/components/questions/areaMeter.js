import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../context/theme.js';
import { AREA_ICONS } from '../patterns/areaIcons.js';
import { Icon, ProgressBar, Text, Touchable } from '../ui/index.js';

export function AreaMeter({ area, count, total, isSelected, onSelect }) {
  const { t } = useTranslation('questions-ui');
  const { strong, soft } = useTheme().area[area];
  const name = t(`patterns:areas.${area}`);
  const Meter = onSelect ? Touchable : View;
  return (
    <Meter
      accessible
      aria-label={t('flow.areaProgress', { area: name, count, total })}
      {...(onSelect
        ? { role: 'tab', 'aria-selected': isSelected, onPress: () => onSelect(area) }
        : { role: 'img' })}
      style={[
        styles.meter,
        onSelect && styles.tab,
        isSelected && { borderColor: strong, backgroundColor: soft },
      ]}
    >
      <Text variant="caption" color={strong} center numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      <View style={styles.count}>
        <Icon name={AREA_ICONS[area]} size={15} color={strong} />
        <Text variant="label" color={strong}>
          {count}
        </Text>
      </View>
      <ProgressBar value={count} max={total} height={4} color={strong} />
    </Meter>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexShrink: 1, minWidth: 50, gap: 2 },
  tab: {
    paddingHorizontal: 3,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
