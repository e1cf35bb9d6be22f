import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../context/theme.js';
import { Icon, Text } from '../ui/index.js';

export const STEPS = ['basics', 'profile', 'location', 'questions'];

export function StepsHeader({ step }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const current = STEPS.indexOf(step);
  return (
    <View style={styles.header}>
      <View
        accessible
        role="img"
        aria-label={t('progress', { number: current + 1, total: STEPS.length })}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <View style={[styles.line, index <= current && styles.reached]} />}
            <View style={[styles.dot, index <= current && styles.reached]}>
              {index < current ? (
                <Icon name="checkmark" size={16} tone="onAccent" />
              ) : (
                <Text
                  variant="label"
                  tone={index === current ? 'onAccent' : 'muted'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </Text>
              )}
            </View>
          </Fragment>
        ))}
      </View>
      <Text variant="heading" aria-level={1}>
        {t(`${step}.title`)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.lg },
  steps: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  line: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.card },
  reached: { backgroundColor: colors.accent },
}));
