import PhoneSlider from '@react-native-community/slider';
import { TARGET, useTheme } from '../../context/theme.js';

export function SliderTrack({ label, value, valueText, min, max, onChange }) {
  const { colors } = useTheme();
  return (
    <PhoneSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: TARGET }}
    />
  );
}
