import { Image } from 'expo-image';
import { PixelRatio, View } from 'react-native';
import { PHOTO_LONG_EDGE, PHOTO_SIZES } from '#core/limits.js';
import { makeStyles } from '../../context/theme.js';
import { API_URL } from '../../env.js';

/** A slightly soft photo that arrives at once beats a sharp one four times its weight. */
const MAX_PIXELS_PER_POINT = 2;

function storedSource(url, points) {
  const pixels = points * Math.min(PixelRatio.get(), MAX_PIXELS_PER_POINT);
  const size = PHOTO_SIZES.find((edge) => edge >= pixels) ?? PHOTO_LONG_EDGE;
  // The signature in the query expires, so the cache goes by the path, which holds the media key.
  return { uri: `${API_URL}${url}&size=${size}`, cacheKey: `${url.split('?')[0]}@${size}` };
}

/**
 * A photo from the server (`url`) or the device (`uri`), filling `style`. `size` is about how many
 * points wide it is drawn. Without a `label` it is decoration.
 */
export function Photo({ url, uri, size = 400, label, fit = 'cover', style, ...props }) {
  const styles = useStyles();
  const source = uri ? { uri } : storedSource(url, size);
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={source}
        recyclingKey={source.cacheKey ?? uri}
        accessible={Boolean(label)}
        accessibilityLabel={label ?? ''}
        contentFit={fit}
        cachePolicy="memory-disk"
        style={styles.image}
        {...props}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // With pointer events on, a browser drags the image instead of the card under it.
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.sunken },
  image: { width: '100%', height: '100%' },
}));
