import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { Icon, Text, Touchable } from '../ui/index.js';

const SHORTCUTS = [
  { screen: 'Questions', label: 'own.questions', icon: 'help-circle-outline' },
  { screen: 'MyPatterns', label: 'own.patterns', icon: 'shapes-outline' },
  { screen: 'MyAnswers', label: 'own.answers', icon: 'list-outline' },
  { screen: 'Garden', label: 'own.garden', icon: 'flower-outline' },
];

/** The ways from one's own profile to what only its owner sees. */
export function OwnShortcuts() {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ screen, label, icon }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.tile}>
          <Icon name={icon} tone="accentText" />
          <Text variant="label">{t(label)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow,
  },
}));
