import { ComposeScreen } from './composeScreen.js';
import { FeedScreen } from './feedScreen.js';
import { GardenScreen } from './garden/gardenScreen.js';
import { PostScreen } from './postScreen.js';
import { ReactorsScreen } from './reactions/reactorsScreen.js';

export default {
  tab: { component: FeedScreen },
  screens: {
    Compose: ComposeScreen,
    Post: PostScreen,
    Reactors: ReactorsScreen,
    Garden: GardenScreen,
  },
};
