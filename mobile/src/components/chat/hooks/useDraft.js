import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSavedValue } from '../../../store/index.js';

/**
 * A conversation's unsent `{ text, gameId }`, kept on the device, and how to change it. The route's
 * `draft` and `gameId` are added to it once, and never replace what was typed.
 */
export function useDraft(conversationId) {
  const navigation = useNavigation();
  const { draft: offered, gameId: offeredGameId } = useRoute().params;
  const [saved, save] = useSavedValue(`draft:${conversationId}`);
  const draft = { text: '', ...saved };

  function change(fields) {
    const next = { ...draft, ...fields };
    save(next.text || next.gameId ? next : undefined);
  }

  const takeOffer = useEffectEvent(() => {
    const isNew = offered && !draft.text.includes(offered);
    change({
      text: isNew ? `${draft.text}\n${offered}`.trim() : draft.text,
      gameId: offeredGameId ?? draft.gameId,
    });
    navigation.setParams({ draft: undefined, gameId: undefined });
  });
  useEffect(() => {
    if (offered || offeredGameId) takeOffer();
  }, [offered, offeredGameId]);

  return [draft, change];
}
