import * as Haptics from 'expo-haptics';

const impact = (style) => () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]);
const notice = (type) => () => Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]);

const FEELS = {
  select: () => Haptics.selectionAsync(),
  soft: impact('Soft'),
  light: impact('Light'),
  medium: impact('Medium'),
  heavy: impact('Heavy'),
  success: notice('Success'),
  warning: notice('Warning'),
};

export function haptic(feel) {
  // A phone without a vibration motor rejects, which is nothing to tell the member.
  FEELS[feel]().catch(() => {});
}
