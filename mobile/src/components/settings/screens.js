import { EditProfileScreen } from '../profileForm/editProfileScreen.js';
import { AboutScreen } from './aboutScreen.js';
import { BlockedScreen } from './blockedScreen.js';
import { SettingsScreen } from './settingsScreen.js';

export default {
  screens: {
    Settings: SettingsScreen,
    EditProfile: EditProfileScreen,
    Blocked: BlockedScreen,
    About: AboutScreen,
  },
};
