import { View } from 'react-native';
import { AREAS } from '#core/patterns.js';
import { makeStyles, radius, useTheme } from '../../context/theme.js';
import { AREA_ICONS } from '../patterns/areaIcons.js';
import { Icon } from '../ui/index.js';

/** Five cards held as a hand, one for each of `areas`. `icon` replaces the areas' own. */
export function CardFan({ areas = AREAS, icon }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.fan}>
      {areas.map((area, place) => {
        const { strong, soft } = theme.area[area];
        const offset = place - (areas.length - 1) / 2;
        const transform = [{ translateY: 4 * offset ** 2 }, { rotate: `${9 * offset}deg` }];
        return (
          <View
            key={place}
            style={[styles.card, { transform, backgroundColor: soft, borderColor: strong }]}
          >
            <Icon name={icon ?? AREA_ICONS[area]} size={22} color={strong} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  fan: { height: 104, flexDirection: 'row', justifyContent: 'center', paddingTop: 4 },
  card: {
    width: 52,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -4,
    borderWidth: 1.5,
    borderRadius: radius.control,
    ...shadow,
  },
}));
