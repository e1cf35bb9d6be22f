import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REACTION_KINDS } from '#core/schemas/posts.js';
import { space } from '../../../context/theme.js';
import { useSession } from '../../../store/index.js';
import { usePost } from '../../../store/posts.js';
import { useReactors } from '../../../store/reactions.js';
import { EmptyState, PagedList, Screen, Segmented, Text } from '../../ui/index.js';
import { ReactionGlyph } from './reactionGlyph.js';
import { ReactorRow } from './reactorRow.js';

const renderReactor = ({ item }) => <ReactorRow reactor={item} />;

export function ReactorsScreen({ route }) {
  const { postId } = route.params;
  const { t } = useTranslation('feed');
  const isOwn = usePost(postId).data?.author.id === useSession().userId;
  const lists = { flower: useReactors(postId, 'flower'), heart: useReactors(postId, 'heart') };
  const [chosenKind, setKind] = useState(null);
  const hasOnlyHearts = lists.flower.data && !lists.flower.items.length && lists.heart.items.length;
  const kind = chosenKind ?? (hasOnlyHearts ? 'heart' : 'flower');

  const labelOf = (each) => {
    const { items, hasNextPage } = lists[each];
    const count = items.length > 0 ? ` · ${items.length}${hasNextPage ? '+' : ''}` : '';
    return t(`${each}.all`) + count;
  };

  return (
    <Screen title={t('reactors.title')}>
      <View style={styles.head}>
        <Segmented
          label={t('reactors.title')}
          options={REACTION_KINDS.map((value) => ({ value, label: labelOf(value) }))}
          value={kind}
          onChange={setKind}
        />
        <Text variant="secondary">{t(isOwn ? 'reactors.ownNote' : 'reactors.otherNote')}</Text>
      </View>
      <PagedList
        key={kind}
        query={lists[kind]}
        items={lists[kind].items}
        renderItem={renderReactor}
        empty={
          <EmptyState
            picture={<ReactionGlyph kind={kind} isOn={false} size={64} />}
            message={t(`${kind}.${isOwn ? 'none' : 'noneFromConnections'}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
