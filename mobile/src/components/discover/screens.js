import { DiscoverScreen } from './discoverScreen.js';
import { FiltersScreen } from './filtersScreen.js';

export default { tab: { component: DiscoverScreen }, screens: { Filters: FiltersScreen } };
