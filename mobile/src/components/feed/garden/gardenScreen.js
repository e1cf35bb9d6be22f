import { useTranslation } from 'react-i18next';
import { REACTION_KINDS } from '#core/schemas/posts.js';
import { useGarden } from '../../../store/reactions.js';
import { EmblemBadge } from '../../patterns/emblemBadge.js';
import { Card, EmptyState, ListRow, QueryState, Screen, Text } from '../../ui/index.js';
import { ReactionGlyph } from '../reactions/reactionGlyph.js';
import { Meadow } from './meadow.js';
import { Tally } from './tally.js';

export function GardenScreen({ navigation }) {
  const { t } = useTranslation('feed');

  const sentBy = (pattern) =>
    REACTION_KINDS.filter((kind) => pattern[kind] > 0)
      .map((kind) => t(`${kind}.count`, { count: pattern[kind] }))
      .join(' · ');

  const empty = (
    <EmptyState
      picture={<ReactionGlyph kind="flower" isOn={false} size={72} />}
      title={t('garden.emptyTitle')}
      message={t('garden.emptyMessage')}
      action={{ label: t('empty.write'), onPress: () => navigation.navigate('Compose') }}
    />
  );

  const planted = ({ reactions, latest, patterns }) => (
    <>
      <Text variant="secondary">{t('garden.about')}</Text>
      <Meadow latest={latest} />
      <Tally reactions={reactions} />
      {patterns.length > 0 && (
        <Card title={t('garden.patterns')}>
          {patterns.map((pattern) => (
            <ListRow
              key={pattern.id}
              strong
              left={<EmblemBadge patternId={pattern.id} size={44} />}
              title={t(`patterns:${pattern.id}.name`)}
              subtitle={sentBy(pattern)}
              onPress={() => navigation.navigate('Pattern', { patternId: pattern.id })}
            />
          ))}
          <Text variant="caption">{t('garden.patternsNote')}</Text>
        </Card>
      )}
    </>
  );

  return (
    <Screen scroll title={t('garden.title')}>
      <QueryState query={useGarden()}>
        {(garden) => (garden.latest.length > 0 ? planted(garden) : empty)}
      </QueryState>
    </Screen>
  );
}
