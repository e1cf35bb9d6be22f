import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Icon, Photo, Text, Touchable } from '../ui/index.js';

const SIZE = 220;

export function MessagePhoto({ message }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, senderId, photoUrl, photoUri } = message;
  const open = () => navigation.navigate('MessagePhoto', { id, senderId, photoUrl, photoUri });

  return photoUrl || photoUri ? (
    <Touchable aria-label={t('photo')} onPress={open}>
      <Photo url={photoUrl} uri={photoUri} size={SIZE} style={styles.photo} />
    </Touchable>
  ) : (
    <Touchable onPress={open} style={styles.withheld}>
      <Icon name="eye-off-outline" size={18} tone="muted" />
      <Text variant="secondary">{t('photoWithheld')}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  photo: { width: SIZE, height: SIZE, borderRadius: radius.large },
  withheld: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.large,
    backgroundColor: colors.sunken,
  },
}));
