import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../context/theme.js';
import { useSharedAnswers } from '../../store/members.js';
import { useQuestionTexts } from '../questions/hooks/useQuestionTexts.js';
import { valueOf } from '../questions/utils/answerValue.js';
import { Button, Card, Text } from '../ui/index.js';

/** The answers that a connection has chosen to show. Nothing is drawn when there are none. */
export function SharedAnswers({ userId }) {
  const { t } = useTranslation('profile');
  const { area } = useTheme();
  const { promptOf, answerOf } = useQuestionTexts();
  const { items, hasNextPage, isFetchingNextPage, fetchNextPage } = useSharedAnswers(userId);
  if (items.length === 0) return null;
  return (
    <Card title={t('sharedAnswers')}>
      {items.map(({ question, ...answer }) => (
        <View
          key={question.id}
          style={[styles.answer, { borderLeftColor: area[question.area].strong }]}
        >
          <Text variant="secondary">{promptOf(question.id)}</Text>
          <Text variant="strong">{answerOf(question.id, valueOf(answer))}</Text>
        </View>
      ))}
      {hasNextPage && (
        <Button
          variant="ghost"
          compact
          label={t('common:showMore')}
          busy={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingLeft: space.md, borderLeftWidth: 3 },
});
