import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Button, IconButton } from '../ui/index.js';

const HEIGHT = 56;

export function DeckButtons({ deck: { cards, choose, undo } }) {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const [top] = cards;
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-undo"
        label={t('undoPass')}
        variant="raised"
        tone="muted"
        disabled={!undo}
        onPress={undo}
      />
      <IconButton
        icon="close"
        label={t('pass')}
        variant="raised"
        size={HEIGHT}
        disabled={!top}
        onPress={() => choose(top, 'pass')}
      />
      <Button
        icon="person-add"
        label={t('connect')}
        disabled={!top}
        onPress={() => choose(top, 'connect')}
        style={styles.connect}
      />
    </View>
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  connect: { flex: 1, maxWidth: 176, minHeight: HEIGHT, borderRadius: radius.round, ...shadow },
}));
