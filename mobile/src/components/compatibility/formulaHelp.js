import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPATIBILITY_LEVELS } from '#core/compatibilityLevels.js';
import { PATTERN_IDS } from '#core/patterns.js';
import { space } from '../../context/theme.js';
import { Button, Card, Chip, IconButton, Sheet, Text } from '../ui/index.js';

const SHARES = { patterns: '70%', answers: '30%' };

const rangeOf = (rank) =>
  `${COMPATIBILITY_LEVELS[rank].from}–${rank === 0 ? 100 : COMPATIBILITY_LEVELS[rank - 1].from - 1}`;

/** The help icon beside a score, and the explanation behind it. */
export function FormulaHelp() {
  const { t } = useTranslation('compatibility');
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('formula.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('formula.title')} onClose={close}>
          {Object.entries(SHARES).map(([part, share]) => (
            <Card key={part} tinted style={styles.part}>
              <Text variant="question" weight="bold" tone="accent">
                {share}
              </Text>
              <View style={styles.words}>
                <Text variant="strong">{t(`formula.${part}.name`)}</Text>
                <Text variant="secondary" tone="text">
                  {t(`formula.${part}.about`, { count: PATTERN_IDS.length })}
                </Text>
              </View>
            </Card>
          ))}
          <Text variant="secondary">{t('formula.areasNote')}</Text>
          <Text variant="label">{t('formula.levels')}</Text>
          <View style={styles.levels}>
            {COMPATIBILITY_LEVELS.map(({ level }, rank) => (
              <Chip key={level} label={`${rangeOf(rank)} · ${t(`levels.${level}.name`)}`} />
            ))}
          </View>
          <Text variant="secondary">{t('formula.privacy')}</Text>
          <Button label={t('common:close')} variant="soft" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', padding: space.md },
  words: { flex: 1 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
