import { AREA_OF_PATTERN } from '#core/patterns.js';
import { useTheme } from '../../../context/theme.js';

/** The `strong` and `soft` colours of a pattern's area. */
export const usePatternColors = (patternId) => useTheme().area[AREA_OF_PATTERN[patternId]];
