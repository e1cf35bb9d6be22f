import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/theme.js';

/** An Ionicon. It is decoration: the text or label beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}
