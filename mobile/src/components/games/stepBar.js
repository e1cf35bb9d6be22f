import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../../context/theme.js';

/** One bar a card. `tones` holds a colour token for each card that is done, else nothing. */
export function StepBar({ step, tones }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { colors } = useTheme();
  const number = Math.min(step + 1, tones.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('cardOf', { number, total: tones.length })}
      aria-valuemin={1}
      aria-valuemax={tones.length}
      aria-valuenow={number}
      style={styles.bars}
    >
      {tones.map((tone, place) => (
        <View
          key={place}
          style={[
            styles.bar,
            place === step && styles.current,
            tone && { backgroundColor: colors[tone] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bars: { flexDirection: 'row', gap: space.xs },
  bar: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.border },
  current: { flex: 2, borderWidth: 1.5, borderColor: colors.accent },
}));
