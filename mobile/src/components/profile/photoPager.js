import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Photo } from '../ui/index.js';

/** Photos turned by a swipe, or by a tap on either half. */
export function PhotoPager({ urls, name }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const isStill = useReducedMotion();
  const pager = useRef(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const count = urls.length;

  const turnTo = (page) => pager.current.scrollTo({ x: page * width, animated: !isStill });
  const half = (page, label) =>
    page >= 0 && page < count ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => turnTo(page)}
        style={styles.fill}
      />
    ) : (
      <View style={styles.fill} />
    );

  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, page) => (
          <View key={page} style={[styles.page, { width, height: width }]}>
            <Photo
              url={url}
              label={t('photos.of', { name, number: page + 1, count })}
              style={styles.photo}
            />
            {half(page - 1, t('photos.previous'))}
            {half(page + 1, t('photos.next'))}
          </View>
        ))}
      </ScrollView>
      {count > 1 && (
        <View aria-hidden style={styles.marks}>
          {urls.map((_url, page) => (
            <View key={page} style={[styles.mark, page === shown && styles.current]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { aspectRatio: 1, backgroundColor: colors.sunken },
  page: { flexDirection: 'row' },
  fill: { flex: 1 },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  marks: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radius.round,
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
  mark: { width: 6, height: 6, borderRadius: 3, opacity: 0.55, backgroundColor: colors.onScrim },
  current: { width: 18, opacity: 1 },
}));
