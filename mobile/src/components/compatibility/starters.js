import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../context/theme.js';
import { EmblemBadge } from '../patterns/emblemBadge.js';
import { Card, Icon, Text, Touchable } from '../ui/index.js';

const CAPTIONS = { shared: 'starters.bothHave', theirs: 'starters.theyHave' };

/** Openers written for the patterns involved. Between connections, a tap drafts the message. */
export function Starters({ starters, relation }) {
  const { t } = useTranslation('compatibility');
  const styles = useStyles();
  const navigation = useNavigation();
  const conversationId = relation.state === 'connected' && relation.conversationId;
  const Bubble = conversationId ? Touchable : View;
  return (
    <Card title={t('starters.title')}>
      {starters.map(({ patternId, kind }) => {
        const draft = t(`starters.patterns.${patternId}.${kind}`);
        const onPress = () => navigation.navigate('Conversation', { conversationId, draft });
        return (
          <Bubble key={patternId} {...(conversationId && { onPress })} style={styles.bubble}>
            <View style={styles.head}>
              <EmblemBadge patternId={patternId} size={28} />
              <Text variant="caption" weight="semibold" style={styles.caption}>
                {t(CAPTIONS[kind], { pattern: t(`patterns:${patternId}.name`) })}
              </Text>
              {conversationId && <Icon name="paper-plane-outline" size={18} tone="accentText" />}
            </View>
            <Text>{draft}</Text>
          </Bubble>
        );
      })}
      <Text variant="caption">
        {t(conversationId ? 'starters.tapToSend' : 'starters.connectFirst')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.large,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.sunken,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  caption: { flex: 1 },
}));
