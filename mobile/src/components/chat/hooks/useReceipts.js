import { useEffect, useEffectEvent } from 'react';
import { sendLive, useLiveConnect } from '../../../store/index.js';

/**
 * Tells the server that these messages are `delivered` or `read`. The caller lists a message until
 * the server has confirmed it, so a receipt that was lost goes again when the socket reopens.
 */
export function useReceipts(status, messages) {
  function send() {
    for (const { id, conversationId } of messages) {
      sendLive(`message:${status}`, { conversationId, messageId: id });
    }
  }
  const sendOnChange = useEffectEvent(send);
  const ids = messages.map(({ id }) => id).join();
  useEffect(() => sendOnChange(), [ids]);
  useLiveConnect(send);
}
