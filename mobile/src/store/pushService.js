import { Platform } from 'react-native';
import { notification } from '#core/schemas/notifications.js';
import { onAlertOpened } from '../device/alerts';
import { randomId } from '../device/randomId';
import { amendCache } from './amendCache';
import { onLiveEvent } from './live';
import { putFirst } from './pages';
import { request } from './request';
import { saveValue, selectSavedValue } from './savedValues';

/**
 * How notifications reach the app. A push vendor would be another object of this shape.
 *
 * @typedef {object} PushService
 * @property {(token: string) => Promise} register Tells the server of this device.
 * @property {(handler: Function) => Function} onReceive Hands over each notification as it comes.
 * @property {(handler: Function) => Function} onOpen Hands over `{ id, kind, target, createdAt }`
 *   of each that is tapped, also the one that started the app. Both return how to stop.
 */

/** @returns {PushService} The local version: it hears the socket, so it cannot wake a closed app. */
export const createLocalPushService = (dispatch) => ({
  register: (pushToken) =>
    dispatch(
      request({ method: 'POST', url: '/devices', data: { pushToken, platform: Platform.OS } }),
    ),

  onReceive(handler) {
    async function receive({ id }) {
      // One that cannot be read was withdrawn, or waits in the list.
      const reading = dispatch(request({ url: `/notifications/${id}`, schema: notification }));
      const received = await reading.catch(() => null);
      if (!received) return;
      dispatch(amendCache({ notifications: (list) => putFirst(list, received) }));
      handler(received);
    }
    const stops = [
      onLiveEvent('notification:new', receive),
      onLiveEvent('notification:test', ({ target }) => handler({ kind: 'test', target })),
    ];
    return () => stops.forEach((stop) => stop());
  },

  onOpen: onAlertOpened,
});

/** The made-up token that the local version registers, kept until the member signs out. */
export const localPushToken = () => (dispatch, getState) => {
  const token = selectSavedValue(getState(), 'pushToken') ?? `local:${randomId()}`;
  return dispatch(saveValue('pushToken', token)).then(() => token);
};
