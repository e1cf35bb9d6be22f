import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { useGames, useGuessRecord } from '../../store/games.js';
import { useOwnMember } from '../../store/index.js';
import { Button, PagedList, QueryState, Screen, Text } from '../ui/index.js';
import { AreaAccuracy } from './areaAccuracy.js';
import { GameRow } from './gameRow.js';
import { GuessOffer } from './guessOffer.js';
import { RecordTile } from './recordTile.js';

export function GameHistoryScreen({ route, navigation }) {
  const { t } = useTranslation('games');
  const { userId } = route.params;
  const me = useOwnMember();
  const record = useGuessRecord(userId);
  const games = useGames({ userId });

  const headerOf = (pair) => (
    <View style={styles.header}>
      <View style={styles.tiles}>
        <RecordTile guesser={me} title={t('history.you')} record={pair.yours} />
        <RecordTile guesser={pair.member} title={pair.member.displayName} record={pair.theirs} />
      </View>
      <GuessOffer record={pair} move="push" />
      {pair.yours.roundsLeft === 0 && (
        <Button
          variant="soft"
          label={t('offer.ask')}
          onPress={() => navigation.push('NewGame', { partnerId: userId, mode: 'ask' })}
        />
      )}
      {pair.yours.rounds + pair.theirs.rounds > 0 && <AreaAccuracy record={pair} />}
      <Text variant="question" weight="bold" role="heading" aria-level={2}>
        {t('history.games')}
      </Text>
    </View>
  );

  return (
    <Screen title={t('history.title')}>
      <QueryState query={record}>
        {(pair) => (
          <PagedList
            query={{ ...games, refetch: () => Promise.all([games.refetch(), record.refetch()]) }}
            items={games.items}
            header={headerOf(pair)}
            renderItem={({ item }) => <GameRow game={item} />}
            empty={<Text tone="muted">{t('history.empty')}</Text>}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  tiles: { flexDirection: 'row', gap: space.md },
});
