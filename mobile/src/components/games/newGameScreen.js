import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuessRecord } from '../../store/games.js';
import { QueryState, Screen } from '../ui/index.js';
import { AskComposer } from './askComposer.js';
import { ModePicker } from './modePicker.js';
import { PartnerPicker } from './partnerPicker.js';

/** A connection, then a mode. The route may bring `partnerId`, and with it `mode: 'ask'`. */
export function NewGameScreen({ route: { params = {} } }) {
  const { t } = useTranslation('games');
  const [partnerId, setPartnerId] = useState(params.partnerId);
  const [mode, setMode] = useState(params.mode);
  const record = useGuessRecord(partnerId);
  if (!partnerId) return <PartnerPicker onPick={setPartnerId} />;

  const member = record.data?.member;
  if (member && mode === 'ask') {
    return <AskComposer member={member} onBack={params.mode ? undefined : () => setMode(null)} />;
  }
  return (
    <Screen
      scroll
      title={member ? t('new.with', { name: member.displayName }) : t('new.title')}
      onBack={params.partnerId ? undefined : () => setPartnerId(undefined)}
    >
      <QueryState query={record}>
        {(data) => <ModePicker record={data} onAsk={() => setMode('ask')} />}
      </QueryState>
    </Screen>
  );
}
