import { useEffect, useRef, useState } from 'react';
import { SECOND } from '#core/time.js';
import { sendLive, useLiveEvent } from '../../../store/index.js';

const ANNOUNCE_EVERY = 3 * SECOND;
const SHOWN_FOR = 5 * SECOND;

/** Returns what to call on each keystroke. */
export function useAnnounceTyping(conversationId) {
  const announcedAt = useRef(0);
  return function announce() {
    if (Date.now() - announcedAt.current < ANNOUNCE_EVERY) return;
    announcedAt.current = Date.now();
    sendLive('typing', { conversationId });
  };
}

export function useIsTyping({ id, member }) {
  const [lastSign, setLastSign] = useState(null);
  useLiveEvent('typing', (sign) => sign.conversationId === id && setLastSign(sign));
  useLiveEvent('message:new', ({ senderId }) => senderId === member.id && setLastSign(null));
  useEffect(() => {
    const timer = lastSign && setTimeout(() => setLastSign(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [lastSign]);
  return lastSign !== null;
}
