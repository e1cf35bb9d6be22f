/* A browser's alerts are the app's own banner, which listens here. */

const alerts = new EventTarget();

const announce = (type, detail) => alerts.dispatchEvent(new CustomEvent(type, { detail }));

const listenFor = (type) => (listener) => {
  const hear = ({ detail }) => listener(detail);
  alerts.addEventListener(type, hear);
  return () => alerts.removeEventListener(type, hear);
};

export const allowAlerts = async () => {};
export const showAlert = async (alert) => announce('shown', alert);
export const onAlertOpened = listenFor('opened');

export const onAlertShown = listenFor('shown');
export const openAlert = ({ data }) => announce('opened', data);
