import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../context/theme.js';
import { Text, Touchable } from '../ui/index.js';
import { Emblem } from './emblem.js';
import { usePatternColors } from './hooks/usePatternColors.js';

export function AtlasTile({ patternId, isOwn, onPress }) {
  const { t } = useTranslation('patterns');
  const { strong, soft } = usePatternColors(patternId);
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: soft, borderColor: isOwn ? strong : soft }]}
    >
      <Emblem patternId={patternId} size={68} color={strong} />
      <Text variant="strong" weight="bold" color={strong} center>
        {t(`${patternId}.name`)}
      </Text>
      <Text variant="caption" tone="text" center>
        {t(`${patternId}.essence`)}
      </Text>
      {isOwn && (
        <View style={[styles.own, { backgroundColor: strong }]}>
          <Text variant="caption" weight="semibold" color={soft}>
            {t('questions-ui:atlas.yours')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderWidth: 2,
    borderRadius: radius.large,
  },
  own: {
    position: 'absolute',
    top: -10,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
});
