import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, makeStyles, space } from '../../context/theme.js';
import { Text } from './text.js';

/** A panel over the foot of the screen, open while it is mounted. */
export function Sheet({ title, label = title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // An open keyboard would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);
  // No animation: iOS cannot present a picker or another sheet while this one is sliding away.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label ?? t('options')}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          bounces={false}
          onAccessibilityEscape={onClose}
          style={styles.panel}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          {Boolean(title) && <Text variant="heading">{title}</Text>}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xl },
}));
