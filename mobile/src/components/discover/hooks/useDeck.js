import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../context/toasts.js';
import { haptic } from '../../../device/haptics.js';
import { requestConnection } from '../../../store/connections.js';
import { discoverList, setPassed } from '../../../store/discover.js';
import { useIsOffline, usePagedList, useWrite } from '../../../store/index.js';

/** The next page is fetched while this many cards are still to come. */
const CARDS_IN_HAND = 10;

/**
 * Discover's cards and what can be done with them. A choice is queued at once; its card stays in
 * `leaving` only for as long as it takes to fly off.
 */
export function useDeck() {
  const { t } = useTranslation('discover');
  const query = usePagedList(discoverList);
  const { items: cards, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isOffline = useIsOffline();
  const savePass = useWrite(setPassed);
  const request = useWrite(requestConnection);
  const [leaving, setLeaving] = useState([]);
  const [passes, setPasses] = useState([]);
  const [returningId, setReturningId] = useState(null);

  const needsMore = hasNextPage && cards.length <= CARDS_IN_HAND && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, query.data]);

  const forget = useCallback(
    (id) => setLeaving((flying) => flying.filter(({ card }) => card.id !== id)),
    [],
  );

  const choose = useCallback(
    (card, choice) => {
      forget(card.id);
      setLeaving((flying) => [...flying, { card, choice }]);
      setReturningId(null);
      if (choice === 'pass') {
        haptic('light');
        setPasses((earlier) => [...earlier.filter(({ id }) => id !== card.id), card]);
        savePass({ card, passed: true });
      } else {
        haptic('success');
        setPasses((earlier) => earlier.filter(({ id }) => id !== card.id));
        showToast(t(isOffline ? 'requestWaiting' : 'requested', { name: card.displayName }));
        request({ userId: card.id });
      }
    },
    [forget, isOffline, request, savePass, t],
  );

  const isInDeck = (card) => cards.some(({ id }) => id === card.id);
  const lastPass = passes.findLast((card) => !isInDeck(card));

  function undo() {
    haptic('select');
    setPasses(passes.filter((card) => card !== lastPass));
    setReturningId(lastPass.id);
    savePass({ card: lastPass, passed: false });
  }

  return {
    query,
    cards,
    // A card that came back, by Undo or a refusal, is no longer on its way out.
    leaving: leaving.filter(({ card }) => !isInDeck(card)),
    returningId,
    choose,
    forget,
    undo: lastPass ? undo : null,
  };
}
