import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/index.js';

export function Portrait({ patternId }) {
  const { t } = useTranslation('patterns');
  return <Text style={styles.portrait}>{t(`${patternId}.portrait`)}</Text>;
}

const styles = StyleSheet.create({
  portrait: { fontSize: 17, lineHeight: 27 },
});
