import { useTranslation } from 'react-i18next';
import { showError } from '../../context/toasts.js';
import { useUnsuspend } from '../../store/safety.js';
import { Button, ListRow } from '../ui/index.js';

export function SuspensionRow({ item }) {
  const { t } = useTranslation('safety');
  const [unsuspend, { isLoading }] = useUnsuspend();
  return (
    <ListRow
      strong
      title={item.displayName}
      subtitle={t(`reasons.${item.suspensionReason}`)}
      right={
        <Button
          compact
          variant="soft"
          label={t('moderation.actions.unsuspend')}
          busy={isLoading}
          onPress={() => unsuspend({ userId: item.id }).unwrap().catch(showError)}
        />
      }
    />
  );
}
