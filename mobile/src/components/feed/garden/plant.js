import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, radius, useTheme } from '../../../context/theme.js';
import { Avatar, Touchable } from '../../ui/index.js';
import { play, scaled } from '../reactions/motion.js';
import { ReactionGlyph } from '../reactions/reactionGlyph.js';

/** Seven heights to five plants a bed, so that no two beds look alike. */
const STEM_HEIGHTS = [40, 58, 34, 50, 62, 38, 54];
const GROW = { '0%': scaled(0), '70%': scaled(1.08), '100%': scaled(1) };

/** One reaction as a plant, with its sender at the root. */
export function Plant({ kind, member, place }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const isStill = useReducedMotion();
  const green = useTheme().area.risk.strong;
  const height = STEM_HEIGHTS[place % STEM_HEIGHTS.length];
  const side = place % 2 ? 1 : -1;
  const stem = `M16 0Q${16 - 5 * side} ${height / 2} 16 ${height}`;
  const leaf = `M${16 - 2 * side} ${height - 9}q0 -11 ${13 * side} -12q0 11 ${-13 * side} 12Z`;

  return (
    <Touchable
      aria-label={t(`${kind}.from`, { name: member.displayName })}
      onPress={() => navigation.navigate('Profile', { userId: member.id })}
      style={styles.plant}
    >
      <Animated.View style={[styles.growth, !isStill && play(GROW, 600, place * 60)]}>
        <View style={styles.head}>
          <ReactionGlyph kind={kind} size={kind === 'flower' ? 46 : 38} />
        </View>
        <Svg aria-hidden width={32} height={height}>
          <Path d={stem} fill="none" stroke={green} strokeWidth={2.2} />
          <Path d={leaf} fill={green} opacity={0.8} />
        </Svg>
      </Animated.View>
      <View style={styles.root}>
        <Avatar member={member} size={32} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plant: { width: '20%', alignItems: 'center' },
  growth: { alignItems: 'center', transformOrigin: 'bottom' },
  head: { zIndex: 1, marginBottom: -10 },
  root: { padding: 2, borderRadius: radius.round, backgroundColor: colors.card },
}));
