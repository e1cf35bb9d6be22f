import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SCALE_VALUES } from '#core/patterns.js';
import { makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { Text, Touchable } from '../ui/index.js';

export function ScaleOptions({ label, value, onChange, disabled }) {
  const { t } = useTranslation('questions-ui');
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {SCALE_VALUES.map((step) => {
          const isChosen = step === value;
          return (
            <Touchable
              key={step}
              role="radio"
              aria-label={t('scale.step', { step, meaning: t(`scale.${step}`) })}
              aria-checked={isChosen}
              disabled={disabled && !isChosen}
              onPress={() => onChange(step)}
              style={[styles.step, isChosen && styles.chosen]}
            >
              <Text variant="question" tone={isChosen ? 'onAccent' : 'text'}>
                {step}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden style={styles.ends}>
        <Text variant="caption" style={styles.low}>
          {t('scale.1')}
        </Text>
        <Text variant="caption" style={styles.high}>
          {t('scale.5')}
        </Text>
      </View>
      <Text variant={value ? 'strong' : 'body'} tone={value ? 'accent' : 'muted'} center>
        {t(value ? `scale.${value}` : 'scale.hint')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { gap: space.sm },
  steps: { flexDirection: 'row', gap: 6 },
  step: {
    flex: 1,
    minWidth: TARGET,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  ends: { flexDirection: 'row', gap: space.xl, marginBottom: space.sm },
  low: { flex: 1 },
  high: { flex: 1, textAlign: 'right' },
}));
