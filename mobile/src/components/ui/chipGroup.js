import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Chip } from './chip.js';
import { Labelled } from './labelled.js';

/** One of `options` (`{ value, label, icon }`), or with `multiple` an array of them. */
export function ChipGroup({ label, hint, error, options, value, onChange, multiple }) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen(option.value)}
            selected={isChosen(option.value)}
            label={option.label}
            icon={option.icon}
            onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
