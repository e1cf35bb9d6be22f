import { Labelled } from './labelled.js';
import { SliderTrack } from './sliderTrack.js';
import { Text } from './text.js';

/** A whole number from `min` to `max`. `valueText` says it with its unit, such as "50 km". */
export function Slider({ label, hint, value, valueText = String(value), ...props }) {
  return (
    <Labelled
      label={label}
      hint={hint}
      note={
        <Text variant="strong" tone="accent">
          {valueText}
        </Text>
      }
    >
      <SliderTrack label={label} value={value} valueText={valueText} {...props} />
    </Labelled>
  );
}
