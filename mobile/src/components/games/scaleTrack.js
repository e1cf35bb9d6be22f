import { View } from 'react-native';
import { SCALE_VALUES } from '#core/patterns.js';
import { makeStyles } from '../../context/theme.js';
import { Text } from '../ui/index.js';

/** How far a guess (ringed) fell from the answer (filled). The words beside it say the same. */
export function ScaleTrack({ guess, answer }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.line} />
      {SCALE_VALUES.map((step) => (
        <View
          key={step}
          style={[styles.step, step === guess && styles.guess, step === answer && styles.answer]}
        >
          <Text
            variant="label"
            allowFontScaling={false}
            tone={step === answer ? 'onAccent' : 'muted'}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  line: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.border },
  step: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.sunken,
  },
  guess: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  answer: { borderStyle: 'solid', backgroundColor: colors.accent },
}));
