import { ProfileScreen } from './profileScreen.js';

export default { screens: { Profile: ProfileScreen } };
