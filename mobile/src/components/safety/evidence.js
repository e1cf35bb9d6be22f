import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Photo, Text } from '../ui/index.js';

/** What was reported, as it was then. */
export function Evidence({ displayName, text, photoUrls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.evidence}>
      <Text variant="strong">{displayName}</Text>
      {Boolean(text) && <Text selectable>{text}</Text>}
      {photoUrls.map((url, at) => (
        <Photo
          key={url}
          url={url}
          fit="contain"
          label={t('photos.numbered', { number: at + 1 })}
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  evidence: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  photo: { height: 220 },
}));
