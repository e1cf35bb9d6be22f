import { useTranslation } from 'react-i18next';
import { removeConnection } from '../../store/connections.js';
import { useWrite } from '../../store/index.js';
import { Button } from '../ui/index.js';
import { ConnectionRow } from './connectionRow.js';

export function OutgoingRow({ connection: { id, member } }) {
  const { t } = useTranslation('chat');
  const cancel = useWrite(removeConnection);
  return (
    <ConnectionRow
      member={member}
      right={
        <Button
          compact
          variant="ghost"
          label={t('common:cancel')}
          aria-label={t('connections.cancelRequest', { name: member.displayName })}
          onPress={() => cancel({ connectionId: id, userId: member.id })}
        />
      }
    />
  );
}
