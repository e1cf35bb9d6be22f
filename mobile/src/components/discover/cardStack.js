import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PEEK, SwipeCard } from './swipeCard.js';

/** The cards under the top one are drawn too, which loads their photos ahead. */
const CARDS_DRAWN = 4;
const LEAST_HEIGHT = 250;
const ROOMY_HEIGHT = 430;

export function CardStack({ deck: { cards, leaving, returningId, choose, forget } }) {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const topFirst = [
    ...leaving.map((flying) => ({ ...flying, depth: 0 })),
    ...cards.slice(0, CARDS_DRAWN).map((card, depth) => ({ card, depth })),
  ];
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.stack, { minHeight: LEAST_HEIGHT * fontScale }]}
    >
      {topFirst.reverse().map((place) => (
        <SwipeCard
          key={place.card.id}
          {...place}
          isReturning={place.card.id === returningId}
          isCompact={height < ROOMY_HEIGHT * fontScale}
          onChoose={choose}
          onGone={forget}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, marginBottom: PEEK } });
