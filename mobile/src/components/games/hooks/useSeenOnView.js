import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { markGameSeen } from '../../../store/games.js';
import { useWrite } from '../../../store/index.js';

/** Ends the viewer's turn on a result that asks for nothing but a look. */
export function useSeenOnView(game, needsOnlyALook = true) {
  const markSeen = useWrite(markGameSeen);
  const isLooking = useIsFocused() && needsOnlyALook && game.turn === 'yours';
  // A refused write gives the turn back, which must not send it again.
  const isSent = useRef(false);
  useEffect(() => {
    if (!isLooking || isSent.current) return;
    isSent.current = true;
    markSeen({ gameId: game.id });
  }, [isLooking, game.id, markSeen]);
}
