import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_NOTE_MAX_LENGTH } from '#core/limits.js';
import { REPORT_REASONS, reportInput } from '#core/schemas/safety.js';
import { describeError } from '../../i18n/index.js';
import { discardWrite, useWrite, useWrites } from '../../store/index.js';
import { fileReport } from '../../store/safety.js';
import {
  Button,
  ChipGroup,
  ErrorText,
  Screen,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '../ui/index.js';
import { ReportSent } from './reportSent.js';

export function ReportScreen({ route }) {
  const { targetType, targetId, userId } = route.params;
  const { t } = useTranslation('safety');
  const [send, discard] = [useWrite(fileReport), useWrite(discardWrite)];
  const writes = useWrites(fileReport, (report) => report.targetId === targetId);
  const refused = writes.find(({ error }) => error);
  const form = useForm(
    reportInput,
    refused?.payload ?? { targetType, targetId, reason: null, note: '' },
  );
  const [isQueued, setIsQueued] = useState(false);
  useLeaveGuard(form.isDirty && form.values.note !== '' && !isQueued);

  const submit = form.submit(async (report) => {
    if (!(await send(report))) return;
    setIsQueued(true);
    if (refused) await discard(refused.id);
  });

  if (isQueued && !refused) return <ReportSent userId={userId} isWaiting={writes.length > 0} />;

  return (
    <Screen
      scroll
      title={t(`report.title.${targetType}`)}
      footer={<Button label={t('report.send')} onPress={submit} />}
    >
      <Text tone="muted">{t('report.intro')}</Text>
      <ChipGroup
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        {...form.choice('reason')}
      />
      <TextField
        multiline
        label={t('report.note')}
        maxCharacters={REPORT_NOTE_MAX_LENGTH}
        {...form.field('note')}
      />
      <ErrorText>{refused && describeError(refused.error)}</ErrorText>
    </Screen>
  );
}
