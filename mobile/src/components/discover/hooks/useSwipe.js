import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH } from '../../../context/theme.js';

/** How far a card must go, or be about to go, for the swipe to count. */
export const DECIDING_DISTANCE = 110;

const DIRECTIONS = { pass: -1, connect: 1 };
const FLIGHT = { duration: 260 };
const SETTLING = { duration: 380, dampingRatio: 0.8 };
const GLIDE_SECONDS = 0.12;
const SLOP = 10;
/** A browser ends a drag with a click, so the card's buttons stay off a moment longer. */
const AFTER_DRAG = 80;

/** A flick counts from half the distance, and a card thrown back towards the middle never does. */
export function choiceOf({ translationX, velocityX }) {
  'worklet';
  const landing = translationX + velocityX * GLIDE_SECONDS;
  const isFarEnough =
    Math.abs(landing) >= DECIDING_DISTANCE && Math.abs(translationX) >= DECIDING_DISTANCE / 2;
  if (!isFarEnough || landing * translationX < 0) return null;
  return landing > 0 ? 'connect' : 'pass';
}

/** A card's sideways position, moved on the UI thread by a finger or by the `choice` made. */
export function useSwipe({ card, isTop, choice, isReturning, onChoose, onGone }) {
  const offScreen = Math.min(useWindowDimensions().width, COLUMN_WIDTH) * 1.4;
  const x = useSharedValue(isReturning ? -offScreen : 0);
  const [isDragged, setIsDragged] = useState(false);
  const { id } = card;

  useEffect(() => {
    const land = (finished) => {
      'worklet';
      if (finished) scheduleOnRN(onGone, id);
    };
    x.set(
      choice ? withTiming(DIRECTIONS[choice] * offScreen, FLIGHT, land) : withSpring(0, SETTLING),
    );
  }, [choice, id, offScreen, onGone, x]);

  const gesture = useMemo(() => {
    const decide = (made) => onChoose(card, made);
    const endDrag = () => setTimeout(setIsDragged, AFTER_DRAG, false);
    return Gesture.Pan()
      .withTestId(`swipe-${card.id}`)
      .enabled(isTop)
      .activeOffsetX([-SLOP, SLOP])
      .onStart(() => scheduleOnRN(setIsDragged, true))
      .onUpdate((event) => x.set(event.translationX))
      .onEnd((event, isReleased) => {
        const made = isReleased ? choiceOf(event) : null;
        x.set(made ? withTiming(DIRECTIONS[made] * offScreen, FLIGHT) : withSpring(0, SETTLING));
        if (made) scheduleOnRN(decide, made);
        scheduleOnRN(endDrag);
      });
  }, [card, isTop, offScreen, onChoose, x]);

  return { x, gesture, isDragged };
}
