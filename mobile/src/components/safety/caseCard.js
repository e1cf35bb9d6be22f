import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { space } from '../../context/theme.js';
import { showError } from '../../context/toasts.js';
import { timeAgo } from '../../i18n/index.js';
import { isGone, refresh, useWrite } from '../../store/index.js';
import { useDecideCase } from '../../store/safety.js';
import { Button, Card, Chip, ListRow } from '../ui/index.js';
import { Evidence } from './evidence.js';

const VARIANT_BY_ACTION = { dismiss: 'soft', hide: 'secondary', suspend: 'danger' };

/** Each different state in which the target was reported, newest first. */
const versionsOf = (reports) => [
  ...new Map(reports.map(({ evidence }) => [JSON.stringify(evidence), evidence])),
];

export function CaseCard({ item }) {
  const { targetType, targetId, underage, autoHidden, reportCount, reports } = item;
  const { t } = useTranslation('safety');
  const { confirm } = useDialogs();
  const [decideCase, { isLoading }] = useDecideCase();
  const fetchAgain = useWrite(refresh);

  async function decide(action) {
    const isSure = await confirm({
      title: t(`moderation.confirm.${action}`),
      message: t(`moderation.effect.${action}`, { context: targetType }),
      confirmLabel: t(`moderation.actions.${action}`),
      destructive: action !== 'dismiss',
    });
    const { error } = isSure ? await decideCase({ targetType, targetId, action }) : {};
    if (error) showError(error);
    // Another moderator was first.
    if (error && isGone(error)) fetchAgain('cases');
  }

  return (
    <Card
      title={`${t(`targets.${targetType}`)} · ${t('moderation.reports', { count: reportCount })}`}
    >
      {(underage || autoHidden) && (
        <View style={styles.wrapping}>
          {underage && <Chip area="love" icon="alert-circle" label={t('reasons.underage')} />}
          {autoHidden && <Chip icon="eye-off" label={t('moderation.autoHidden')} />}
        </View>
      )}
      {versionsOf(reports).map(([key, evidence]) => (
        <Evidence key={key} {...evidence} />
      ))}
      {reports.map(({ id, reason, note, createdAt }) => (
        <ListRow
          key={id}
          icon="flag-outline"
          title={`${t(`reasons.${reason}`)} · ${timeAgo(createdAt)}`}
          subtitle={note || undefined}
        />
      ))}
      <View style={styles.wrapping}>
        {Object.entries(VARIANT_BY_ACTION).map(([action, variant]) => (
          <Button
            key={action}
            compact
            variant={variant}
            label={t(`moderation.actions.${action}`)}
            disabled={isLoading}
            onPress={() => decide(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
