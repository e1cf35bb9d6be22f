import { useTheme } from '../../../context/theme.js';
import { usePatternColors } from '../../patterns/hooks/usePatternColors.js';

/** The colours of a member's archetype, or the accent's while their pattern is forming. */
export function useArchetypeColors({ archetypeId }) {
  const { colors } = useTheme();
  return usePatternColors(archetypeId) ?? { strong: colors.accentText, soft: colors.tint };
}
