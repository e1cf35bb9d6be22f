import { ArchetypeWatcher } from './archetypeWatcher.js';
import { AtlasScreen } from './atlasScreen.js';
import { MyPatternsScreen } from './myPatternsScreen.js';
import { PatternScreen } from './patternScreen.js';
import { RevealScreen } from './revealScreen.js';

export default {
  screens: {
    Reveal: RevealScreen,
    MyPatterns: MyPatternsScreen,
    Atlas: AtlasScreen,
    Pattern: PatternScreen,
  },
  SignedIn: ArchetypeWatcher,
};
