import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SECOND } from '#core/time.js';
import { COLUMN_WIDTH, makeStyles, radius, space, TARGET } from '../../context/theme.js';
import { onAlertShown, openAlert } from '../../device/alerts';
import { navigationRef } from '../../navigation/navigationRef.js';
import { Icon, IconButton, Text, Touchable } from '../ui/index.js';
import { ICON_OF_KIND } from './utils/icons.js';
import { isShownBy, isTargetOf } from './utils/routeOf.js';

const SHOWN_FOR = 4 * SECOND;

export function AlertBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [alert, setAlert] = useState(null);
  const dismiss = () => setAlert(null);

  useEffect(() => onAlertShown(setAlert), []);
  useEffect(() => {
    if (!alert) return undefined;
    const timer = setTimeout(() => setAlert(null), SHOWN_FOR);
    const stopFollowing = navigationRef.addListener('state', () => {
      const route = navigationRef.getCurrentRoute();
      if (isShownBy(route, alert.data) || isTargetOf(route, alert.data)) setAlert(null);
    });
    return () => {
      clearTimeout(timer);
      stopFollowing();
    };
  }, [alert]);

  function open() {
    dismiss();
    openAlert(alert);
  }

  return (
    <View role="status" style={styles.place}>
      {alert && (
        <View style={styles.banner}>
          <Touchable onPress={open} style={styles.main}>
            <Icon name={ICON_OF_KIND[alert.data.kind]} tone="page" />
            <Text variant="label" tone="page" numberOfLines={2} style={styles.text}>
              {alert.text}
            </Text>
          </Touchable>
          <IconButton icon="close" label={t('close')} tone="page" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  // Under the header, whose buttons stay free.
  place: {
    position: 'fixed',
    top: 60,
    left: 0,
    right: 0,
    zIndex: 1,
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.large,
    backgroundColor: colors.text,
    ...shadow,
  },
  main: {
    flex: 1,
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
  },
  text: { flex: 1 },
}));
