import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SECOND } from '#core/time.js';
import { useDialogs } from '../../context/dialogs.js';
import { space } from '../../context/theme.js';
import { describeError } from '../../i18n/index.js';
import { discardWrite, retryWrite, useIsOffline } from '../../store/index.js';
import { Button, ErrorText, Text } from '../ui/index.js';

const PATIENCE = 4 * SECOND;

/** "Sending…" for a queued post or comment, with a way out once it is slow or refused. */
export function WaitingStatus({ write: { id, error }, children }) {
  const { t } = useTranslation('feed');
  const dispatch = useDispatch();
  const { confirm } = useDialogs();
  const isOffline = useIsOffline();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsSlow, PATIENCE, true);
    return () => clearTimeout(timer);
  }, []);

  async function discard() {
    const isSure = await confirm({
      title: t('waiting.discardTitle'),
      confirmLabel: t('waiting.discard'),
      destructive: true,
    });
    if (isSure) dispatch(discardWrite(id));
  }

  return (
    <View style={styles.status}>
      {error ? (
        <ErrorText>{describeError(error)}</ErrorText>
      ) : (
        <Text variant="secondary">{t('waiting.sending')}</Text>
      )}
      {Boolean(error || isOffline || isSlow) && (
        <View style={styles.actions}>
          <Button
            compact
            variant="soft"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => dispatch(retryWrite(id))}
          />
          {children}
          <Button compact variant="ghost" label={t('waiting.discard')} onPress={discard} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
