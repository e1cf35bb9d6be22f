import { View } from 'react-native';
import { makeStyles } from '../context/theme.js';
import { TABS } from './features.js';
import { TabButton } from './tabButton.js';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function open(route) {
    // Lists listen for this, to scroll to the top when their tab is tapped again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[index]}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
