import { Switch, View } from 'react-native';
import { useTheme } from '../../context/theme.js';

/** The phone's own switch, as a picture of its row's state. */
export function SwitchMark({ on }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={colors.onScrim}
        trackColor={{ true: colors.accent, false: colors.outline }}
      />
    </View>
  );
}
