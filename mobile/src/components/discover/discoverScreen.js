import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { IconButton, Screen, TabHeader } from '../ui/index.js';
import { CardStack } from './cardStack.js';
import { DeckButtons } from './deckButtons.js';
import { EmptyDeck } from './emptyDeck.js';
import { useDeck } from './hooks/useDeck.js';
import { LocationBanner } from './locationBanner.js';
import { QuestionsBanner } from './questionsBanner.js';

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation('discover');
  const deck = useDeck();
  const hasCards = deck.cards.length + deck.leaving.length > 0;
  const filters = (
    <IconButton
      icon="options-outline"
      label={t('filters.title')}
      onPress={() => navigation.navigate('Filters')}
    />
  );
  return (
    <Screen
      scroll
      header={<TabHeader title={t('common:tabs.Discover')} right={filters} />}
      contentStyle={styles.content}
      footer={hasCards && <DeckButtons deck={deck} />}
      footerStyle={styles.footer}
    >
      <LocationBanner />
      <QuestionsBanner />
      {hasCards ? <CardStack deck={deck} /> : <EmptyDeck deck={deck} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  footer: { paddingTop: space.xs, borderTopWidth: 0 },
});
