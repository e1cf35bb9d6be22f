import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Button, Card, Text } from '../ui/index.js';
import { PairRow } from './pairRow.js';

export function SideBySide({ comparison: { strongest, everyPattern }, name }) {
  const { t } = useTranslation('compatibility');
  const [showsAll, setShowsAll] = useState(false);
  const rows = (showsAll && everyPattern) || strongest;
  return (
    <Card title={t('sideBySide.title')}>
      <View style={styles.names}>
        <Text variant="label" tone="muted">
          {t('you')}
        </Text>
        <Text variant="label" tone="muted" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
      <View style={styles.rows}>
        {rows.map((row) => (
          <PairRow key={row.id} row={row} name={name} />
        ))}
      </View>
      {rows.some(({ theirs }) => theirs === null) && (
        <Text variant="caption">{t('sideBySide.topOnly', { name })}</Text>
      )}
      {everyPattern && (
        <Button
          variant="ghost"
          compact
          label={t(showsAll ? 'sideBySide.showFewer' : 'sideBySide.showAll', {
            count: everyPattern.length,
          })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xl },
  name: { flexShrink: 1 },
  rows: { gap: space.sm },
});
