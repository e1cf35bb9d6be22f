import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THEMES } from '#core/schemas/preferences.js';
import { createTheme } from '../../context/palettes.js';
import { radius, space, useTheme } from '../../context/theme.js';
import { Icon, Labelled, Text, Touchable } from '../ui/index.js';

export function ThemePicker({ value, onChange }) {
  const { t } = useTranslation('settings');
  const { dark } = useTheme();
  return (
    <Labelled label={t('look.theme')}>
      <View role="radiogroup" aria-label={t('look.theme')} style={styles.row}>
        {THEMES.map((name) => {
          const { accent, tint } = createTheme(name, dark ? 'dark' : 'light').colors;
          const isChosen = name === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(name)}
              style={[styles.theme, isChosen && { backgroundColor: tint }]}
            >
              <View style={[styles.swatch, { backgroundColor: accent }]}>
                {isChosen && <Icon name="checkmark" tone="onAccent" />}
              </View>
              <Text variant="caption" weight="semibold" tone={isChosen ? 'accent' : 'muted'} center>
                {t(`themes.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  theme: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
