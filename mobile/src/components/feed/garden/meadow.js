import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, radius, space, useTheme } from '../../../context/theme.js';
import { Plant } from './plant.js';

const PLANTS_PER_BED = 5;

/** The latest reactions, planted in beds on a hill. */
export function Meadow({ latest }) {
  const styles = useStyles();
  const grass = useTheme().area.risk.soft;
  const bedStarts = latest
    .map((_plant, place) => place)
    .filter((place) => place % PLANTS_PER_BED === 0);
  return (
    <View style={styles.sky}>
      <View style={styles.hill}>
        <Svg aria-hidden width="100%" height={30} viewBox="0 0 100 30" preserveAspectRatio="none">
          <Path d="M0 20Q22 -8 52 10T100 8V31H0Z" fill={grass} />
        </Svg>
        <View style={styles.grass} />
      </View>
      {bedStarts.map((start) => (
        <View key={start} style={styles.bed}>
          {latest.slice(start, start + PLANTS_PER_BED).map(({ kind, postId, member }, at) => (
            <Plant
              key={`${postId} ${member.id} ${kind}`}
              kind={kind}
              member={member}
              place={start + at}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ area }) => ({
  sky: {
    gap: space.sm,
    paddingVertical: space.lg,
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: area.mind.soft,
  },
  hill: { position: 'absolute', top: 72, right: 0, bottom: 0, left: 0 },
  grass: { flex: 1, marginTop: -1, backgroundColor: area.risk.soft },
  bed: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
}));
