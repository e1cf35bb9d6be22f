import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '../../context/theme.js';
import { Icon } from './icon.js';
import { Photo } from './photo.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

export function PhotoTile({ photo, number, tag, onPress, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = t('photos.numbered', { number });
  const picture = (
    <Photo url={photo.url} uri={photo.uri} size={160} label={label} style={styles.picture} />
  );
  return (
    <View style={styles.tile}>
      {onPress && !photo.status ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.picture}>
          {picture}
        </Touchable>
      ) : (
        picture
      )}
      {photo.status === 'uploading' && (
        <View style={styles.cover}>
          <ActivityIndicator aria-label={t('photos.uploading')} color={colors.onScrim} />
        </View>
      )}
      {photo.status === 'failed' && (
        <Touchable onPress={onRetry} style={styles.cover}>
          <Icon name="refresh" tone="onScrim" />
          <Text variant="label" tone="onScrim">
            {t('retry')}
          </Text>
        </Touchable>
      )}
      {Boolean(tag) && !photo.status && (
        <Text variant="caption" weight="semibold" tone="onAccent" style={styles.tag}>
          {tag}
        </Text>
      )}
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={16} tone="onScrim" />
        </View>
      </Touchable>
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' };
const COVERING = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

const useStyles = makeStyles(({ colors }) => ({
  tile: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  picture: COVERING,
  cover: { ...COVERING, ...CENTERED, paddingTop: space.lg, backgroundColor: colors.scrim },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  cross: { ...CENTERED, width: 24, height: 24, borderRadius: 12, backgroundColor: colors.scrim },
}));
