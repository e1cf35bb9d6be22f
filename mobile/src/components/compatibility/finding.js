import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../context/theme.js';
import { AREA_ICONS } from '../patterns/areaIcons.js';
import { Card, Icon, Text } from '../ui/index.js';

/** Where two members are most alike or most different, on that area's colour. */
export function Finding({ title, area, text, detail }) {
  const { t } = useTranslation('patterns');
  const theme = useTheme();
  const { strong, soft } = theme.area[area] ?? {
    strong: theme.colors.accentText,
    soft: theme.colors.tint,
  };
  return (
    <Card tinted style={[styles.card, { backgroundColor: soft }]}>
      <View style={styles.head}>
        <Icon name={AREA_ICONS[area] ?? 'git-compare-outline'} size={20} color={strong} />
        <Text
          variant="strong"
          weight="bold"
          color={strong}
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {area ? `${title}: ${t(`areas.${area}`)}` : title}
        </Text>
      </View>
      <Text>{text}</Text>
      {Boolean(detail) && (
        <Text variant="secondary" color={strong}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
