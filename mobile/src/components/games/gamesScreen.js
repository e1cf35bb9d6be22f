import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TURNS } from '#core/schemas/games.js';
import { space } from '../../context/theme.js';
import { useGames } from '../../store/games.js';
import { Button, EmptyState, PagedList, Screen, TabHeader, Text } from '../ui/index.js';
import { CardFan } from './cardFan.js';
import { GameRow } from './gameRow.js';

/** Groups by each game's own turn, which a waiting move changes before the lists do. */
function rowsOf(lists) {
  const games = new Map(TURNS.flatMap((turn) => lists[turn].items.map((game) => [game.id, game])));
  return TURNS.flatMap((turn) => {
    const inTurn = [...games.values()].filter((game) => game.turn === turn);
    if (inTurn.length === 0) return [];
    const hasMore = turn !== 'finished' && lists[turn].hasNextPage;
    return [
      { id: turn, kind: 'heading', turn },
      ...inTurn.map((game) => ({ id: game.id, kind: 'game', game })),
      ...(hasMore ? [{ id: `${turn}:more`, kind: 'more', turn }] : []),
    ];
  });
}

export function GamesScreen({ navigation }) {
  const { t } = useTranslation('games');
  const lists = {
    yours: useGames({ turn: 'yours' }),
    theirs: useGames({ turn: 'theirs' }),
    finished: useGames({ turn: 'finished' }),
  };
  const rows = rowsOf(lists);
  const refetch = () => Promise.all(TURNS.map((turn) => lists[turn].refetch()));
  const leading = Object.values(lists).find(({ data }) => !data) ?? lists.finished;
  const newGame = {
    label: t('new.title'),
    icon: 'add',
    onPress: () => navigation.navigate('NewGame'),
  };

  function renderItem({ item: { kind, turn, game } }) {
    if (kind === 'game') return <GameRow game={game} />;
    if (kind === 'more') {
      const showMore = () => lists[turn].fetchNextPage();
      return <Button variant="ghost" label={t('common:showMore')} onPress={showMore} />;
    }
    return (
      <Text variant="question" weight="bold" role="heading" aria-level={2} style={styles.heading}>
        {t(`turns.${turn}`)}
      </Text>
    );
  }

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.Games')} />}
      footer={rows.length > 0 && <Button {...newGame} />}
      footerStyle={styles.footer}
    >
      <PagedList
        query={{ ...leading, refetch }}
        items={rows}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        empty={
          <EmptyState
            picture={<CardFan />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={newGame}
            style={styles.empty}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.md },
  footer: { borderTopWidth: 0 },
  empty: { paddingTop: 3 * space.xxl },
});
