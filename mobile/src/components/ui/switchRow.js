import { ListRow } from './listRow.js';
import { SwitchMark } from './switchMark.js';

/** A setting that is on or off. The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
      {...props}
    />
  );
}
