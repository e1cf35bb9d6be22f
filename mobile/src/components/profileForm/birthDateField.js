import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ageAt } from '#core/age.js';
import { space } from '../../context/theme.js';
import { Labelled, Text, TextField } from '../ui/index.js';
import { checkBirthDate } from './utils/profileSchemas.js';

const PARTS = [
  { name: 'day', digits: 2, next: 'month' },
  { name: 'month', digits: 2, next: 'year' },
  { name: 'year', digits: 4 },
];

/** Three empty fields, since a date picker would suggest an age. */
export function BirthDateField({ value, error, onChange, now }) {
  const { t } = useTranslation('onboarding');
  const inputs = useRef({});
  const { data: birthDate } = checkBirthDate(value, now);
  const hint = birthDate
    ? t('fields.birthDateAge', { age: ageAt(birthDate, now) })
    : t('fields.birthDateHint');

  function type({ name, digits, next }, text) {
    onChange({ ...value, [name]: text });
    if (next && text.length === digits) inputs.current[next].focus();
  }

  return (
    <Labelled label={t('fields.birthDate')} hint={hint} error={error}>
      <View role="group" aria-label={t('fields.birthDate')} style={styles.row}>
        {PARTS.map((part) => (
          <View key={part.name} style={[styles.part, { flex: part.digits + 2 }]}>
            <TextField
              hideLabel
              ref={(input) => {
                inputs.current[part.name] = input;
              }}
              label={t(`fields.${part.name}`)}
              value={value[part.name]}
              invalid={Boolean(error)}
              inputMode="numeric"
              maxLength={part.digits}
              onChangeText={(text) => type(part, text)}
              inputStyle={styles.input}
            />
            <Text aria-hidden variant="caption" center>
              {t(`fields.${part.name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  part: { gap: 2 },
  input: { paddingHorizontal: space.xs, textAlign: 'center' },
});
