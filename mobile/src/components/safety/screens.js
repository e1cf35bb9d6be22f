import { ModerationScreen } from './moderationScreen.js';
import { ReportScreen } from './reportScreen.js';
import { SuspendedScreen } from './suspendedScreen.js';

export default {
  screens: { Report: ReportScreen, Moderation: ModerationScreen },
  Suspended: SuspendedScreen,
};
