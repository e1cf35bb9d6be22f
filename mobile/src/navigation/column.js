import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { COLUMN_WIDTH, makeStyles, useTheme } from '../context/theme.js';
import { useSystemLook } from './useSystemLook.js';

/** On a wide screen the app sits in a centred column of phone width. */
export function Column({ children }) {
  const styles = useStyles();
  const { dark } = useTheme();
  useSystemLook();
  return (
    <View role="main" style={styles.backdrop}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
    ...shadow,
  },
}));
