import { View } from 'react-native';
import { makeStyles, radius } from '../../context/theme.js';
import { Avatar } from '../ui/index.js';

/** An avatar with a rim, without which an initial's circle is lost on a tinted card. */
export function PlayerAvatar({ member }) {
  const styles = useStyles();
  return (
    <View style={styles.rim}>
      <Avatar member={member} size={48} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rim: { padding: 2, borderRadius: radius.round, backgroundColor: colors.card },
}));
