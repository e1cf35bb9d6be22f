import { TARGET, useTheme } from '../../context/theme.js';

/** The browser's own slider, which unlike the phone library's can be moved by keyboard. */
export function SliderTrack({ label, value, valueText, min, max, onChange }) {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: TARGET, margin: 0, accentColor: colors.accent }}
    />
  );
}
