import { ComparisonScreen } from './comparisonScreen.js';

export default { screens: { Comparison: ComparisonScreen } };
