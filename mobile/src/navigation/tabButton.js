import { useTranslation } from 'react-i18next';
import { Badge, Icon, Text, Touchable } from '../components/ui/index.js';
import { makeStyles } from '../context/theme.js';

const useNoBadge = () => 0;

export function TabButton({ name, icon, useBadge = useNoBadge, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 23,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
