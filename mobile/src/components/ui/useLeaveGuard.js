import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';

/** Asks before leaving a screen with unsaved work. Returns `leave`, to go back after a save. */
export function useLeaveGuard(hasUnsavedWork) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leave(go = () => navigation.goBack()) {
    isSaved.current = true;
    go();
  };
}
