import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AREAS } from '#core/patterns.js';
import { space, useTheme } from '../../context/theme.js';
import { Card, ProgressBar, Segmented, Text } from '../ui/index.js';

export function AreaAccuracy({ record }) {
  const { t } = useTranslation('games');
  const theme = useTheme();
  const [side, setSide] = useState('yours');
  return (
    <Card title={t('history.byArea')}>
      <Segmented
        label={t('history.whose')}
        options={[
          { value: 'yours', label: t('history.you') },
          { value: 'theirs', label: record.member.displayName },
        ]}
        value={side}
        onChange={setSide}
      />
      {AREAS.map((area) => {
        const tally = record[side].byArea[area];
        const { strong, soft } = theme.area[area];
        return (
          <View key={area} style={styles.area}>
            <View style={styles.words}>
              <Text variant="label" color={strong}>
                {t(`patterns:areas.${area}`)}
              </Text>
              <Text variant="secondary">{tally.total > 0 ? t('history.right', tally) : '—'}</Text>
            </View>
            <ProgressBar
              value={tally.correct}
              max={tally.total || 1}
              color={strong}
              trackColor={soft}
            />
          </View>
        );
      })}
      <Text variant="caption">{t('history.revealedOnly')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
