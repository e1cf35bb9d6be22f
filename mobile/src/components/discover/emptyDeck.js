import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError } from '../../context/toasts.js';
import { passCountQuery, useBringBackPassed } from '../../store/discover.js';
import { useQuery } from '../../store/index.js';
import { Button, EmptyState, ErrorState, LoadingState } from '../ui/index.js';

/** What stands in the stack's place while it has no card. */
export function EmptyDeck({ deck: { query, undo } }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const count = useQuery(passCountQuery).data?.count;
  const [bringBack, { isLoading }] = useBringBackPassed();
  const { data, error, hasNextPage, isFetching, refetch } = query;

  if (!data || hasNextPage) {
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <EmptyState
      icon="compass-outline"
      title={t('empty.title')}
      action={{
        label: t('empty.filters'),
        icon: 'options-outline',
        onPress: () => navigation.navigate('Filters'),
      }}
    >
      {count > 0 && (
        <Button
          variant="ghost"
          label={t('empty.bringBack', { count })}
          busy={isLoading}
          onPress={() => bringBack().unwrap().catch(showError)}
        />
      )}
      {undo && <Button variant="ghost" icon="arrow-undo" label={t('undoPass')} onPress={undo} />}
      <Button variant="ghost" label={t('empty.again')} busy={isFetching} onPress={refetch} />
    </EmptyState>
  );
}
