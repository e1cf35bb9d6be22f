import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastCard } from './toastCard.js';

/** Low enough to leave a header's buttons free. */
const HEADER_HEIGHT = 60;

// The library only slides a dismissed toast off screen, where a screen reader would still find it.
const cardWith = (icon) =>
  function drawToast({ isVisible, text1, props, hide }) {
    return isVisible && <ToastCard icon={icon} text={text1} action={props?.action} onDone={hide} />;
  };

const TOASTS = { info: cardWith(null), error: cardWith('alert-circle') };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOASTS} type="info" topOffset={insets.top + HEADER_HEIGHT} />;
}
