import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describeError.js';

function show(type, text, options) {
  Toast.show({ type, text1: text, ...options });
  AccessibilityInfo.announceForAccessibility(text);
}

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export const showToast = (text, { action } = {}) => show('info', text, { props: { action } });

export const showError = (error) => show('error', describeError(error), { visibilityTime: 6000 });
