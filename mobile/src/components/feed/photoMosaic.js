import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius } from '../../context/theme.js';
import { Photo } from '../ui/index.js';

/** For each number of photos, the places in each column. */
const COLUMNS = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

/** One to four photos (`{ url }` or `{ uri }`) in a frame whose size is known before they load. */
export function PhotoMosaic({ photos, onPress, children }) {
  const { t } = useTranslation();
  const Cell = onPress ? Pressable : View;
  return (
    <View style={[styles.frame, photos.length === 2 && styles.wide]}>
      {COLUMNS[photos.length].map((places) => (
        <View key={places[0]} style={styles.part}>
          {places.map((place) => (
            <Cell
              key={place}
              role={onPress ? 'button' : 'img'}
              aria-label={t('photos.numbered', { number: place + 1 })}
              {...(onPress && { onPress: () => onPress(place) })}
              style={styles.part}
            >
              <Photo
                url={photos[place].url}
                uri={photos[place].uri}

                style={StyleSheet.absoluteFill}
              />
            </Cell>
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1.15,
    flexDirection: 'row',
    gap: 3,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  wide: { aspectRatio: 1.5 },
  part: { flex: 1, gap: 3 },
});
