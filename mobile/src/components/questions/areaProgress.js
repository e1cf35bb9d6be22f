import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaMeter } from './areaMeter.js';
import { progressByArea } from './utils/progress.js';

/** Five small meters side by side, one for each area. With `onSelect` they are tabs. */
export function AreaProgress({ questions, answers, selected, onSelect, style }) {
  const { t } = useTranslation('questions-ui');
  return (
    <View
      role={onSelect ? 'tablist' : 'group'}
      aria-label={t('flow.byArea')}
      style={[styles.areas, style]}
    >
      {progressByArea(questions, answers).map((progress) => (
        <AreaMeter
          key={progress.area}
          {...progress}
          isSelected={progress.area === selected}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  areas: { flexDirection: 'row', gap: 4 },
});
