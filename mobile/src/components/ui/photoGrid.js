import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Icon } from './icon.js';
import { PhotoTile } from './photoTile.js';
import { Text } from './text.js';
import { Touchable } from './touchable.js';

/**
 * Chosen photos in three columns, with a tile to add more while under `max`. A photo is
 * `{ url or uri, status }`, its status `uploading`, `failed` or absent. Handlers get the photo.
 */
export function PhotoGrid({ photos, max, firstTag, onAdd, onPress, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id ?? photo.uri ?? photo.url} style={styles.cell}>
          <PhotoTile
            photo={photo}
            number={index + 1}
            tag={index === 0 && firstTag}
            onPress={onPress && (() => onPress(photo))}
            onRetry={() => onRetry(photo)}
            onRemove={() => onRemove(photo)}
          />
        </View>
      ))}
      {photos.length < max && (
        <View style={styles.cell}>
          <Touchable onPress={onAdd} style={styles.add}>
            <Icon name="add" size={28} tone="accentText" />
            <Text variant="caption" weight="semibold" tone="accent" center>
              {t('photos.add')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', aspectRatio: 0.8, padding: space.xs },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
}));
