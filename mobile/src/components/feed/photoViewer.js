import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../context/theme.js';
import { IconButton, Photo, Text } from '../ui/index.js';

/** A post's photos uncropped, one at a time. Open while mounted. */
export function PhotoViewer({ urls, first, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [place, setPlace] = useState(first);
  const label = t('photos.numbered', { number: place + 1 });
  const turnBy = (step) => () => setPlace((place + step + urls.length) % urls.length);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
      >
        <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.close} />
        <Photo url={urls[place]} size={width} label={label} fit="contain" style={styles.photo} />
        {urls.length > 1 && (
          <View style={styles.turner}>
            <IconButton
              icon="chevron-back"
              variant="soft"
              label={t('profile:photos.previous')}
              onPress={turnBy(-1)}
            />
            <Text variant="label">{`${place + 1}/${urls.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              variant="soft"
              label={t('profile:photos.next')}
              onPress={turnBy(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  close: { alignSelf: 'flex-end', margin: space.sm },
  photo: { flex: 1, backgroundColor: colors.page },
  turner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
}));
