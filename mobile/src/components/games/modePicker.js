import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Text } from '../ui/index.js';
import { CardFan } from './cardFan.js';
import { GuessOffer } from './guessOffer.js';
import { MODE_ICONS } from './utils/modes.js';

export function ModePicker({ record, onAsk }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { member, yours } = record;
  const name = member.displayName;
  return (
    <>
      <Card>
        <CardFan />
        <Text variant="heading" center>
          {t('modes.guess')}
        </Text>
        <Text tone="muted" center>
          {t('new.guess', { name })}
        </Text>
        <GuessOffer record={record} />
        {yours.roundsLeft > 0 && (
          <Text variant="caption" center>
            {t('history.roundsLeft', { count: yours.roundsLeft })}
          </Text>
        )}
      </Card>
      <Card>
        <Text variant="heading" center>
          {t('modes.ask')}
        </Text>
        <Text tone="muted" center>
          {t('new.ask', { name })}
        </Text>
        <Button variant="soft" icon={MODE_ICONS.ask} label={t('offer.ask')} onPress={onAsk} />
      </Card>
      <ListRow
        icon="stats-chart-outline"
        title={t('history.title')}
        onPress={() => navigation.navigate('GameHistory', { userId: member.id })}
      />
    </>
  );
}
