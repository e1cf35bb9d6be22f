import { Image } from 'expo-image';
import { View } from 'react-native';
import mark from '../../../assets/mark.png';
import { makeStyles, useTheme } from '../../context/theme.js';

export function AppMark() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Image source={mark} accessibilityLabel="" tintColor={colors.onAccent} style={styles.mark} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { alignSelf: 'center', padding: 12, borderRadius: 24, backgroundColor: colors.accent },
  mark: { width: 68, height: 68 },
}));
