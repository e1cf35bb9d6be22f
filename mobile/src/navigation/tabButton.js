import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../components/ui/index.js';

const useNoBadge = () => 0;

export function TabButton({ name, icon, useBadge = useNoBadge, selected, onPress }) {
  const { t } = useTranslation();
  const count = useBadge();
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('tabs.waiting', { tab: label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={selected ? icon : `${icon}-outline`}
        size={25}
        tone={selected ? 'accent' : 'muted'}
      />
      <Text
        variant="caption"
        weight="semibold"
        tone={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: { position: 'absolute', top: 3, left: '54%' },
});
