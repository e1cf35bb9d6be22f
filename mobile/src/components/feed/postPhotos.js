import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDoubleTap } from './hooks/useDoubleTap.js';
import { useSendReaction } from './hooks/useSendReaction.js';
import { PhotoMosaic } from './photoMosaic.js';
import { PhotoViewer } from './photoViewer.js';
import { FloatingHeart } from './reactions/floatingHeart.js';
import { FLOURISH_TIME } from './reactions/motion.js';

/** A tap shows a photo whole. A double tap gives a heart, and never takes one back. */
export function PostPhotos({ post }) {
  const isStill = useReducedMotion();
  const sendHeart = useSendReaction(post, 'heart');
  const [opened, setOpened] = useState(null);
  const [hearts, setHearts] = useState(0);

  const onPress = useDoubleTap({
    onSingle: setOpened,
    onDouble() {
      sendHeart(true);
      if (!isStill) setHearts(hearts + 1);
    },
  });

  useEffect(() => {
    if (hearts === 0) return undefined;
    const timer = setTimeout(setHearts, FLOURISH_TIME, 0);
    return () => clearTimeout(timer);
  }, [hearts]);

  return (
    <>
      <PhotoMosaic photos={post.mediaUrls.map((url) => ({ url }))} onPress={onPress}>
        {hearts > 0 && <FloatingHeart key={hearts} />}
      </PhotoMosaic>
      {opened !== null && (
        <PhotoViewer urls={post.mediaUrls} first={opened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
