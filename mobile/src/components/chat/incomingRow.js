import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { haptic } from '../../device/haptics';
import { acceptConnection, declineConnection } from '../../store/connections.js';
import { useWrite } from '../../store/index.js';
import { Button, Card } from '../ui/index.js';
import { ConnectionRow } from './connectionRow.js';

export function IncomingRow({ connection: { id, member } }) {
  const { t } = useTranslation('chat');
  const accept = useWrite(acceptConnection);
  const decline = useWrite(declineConnection);
  const pair = { connectionId: id, userId: member.id };
  return (
    <Card style={styles.card}>
      <ConnectionRow member={member} showsScore />
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          label={t('connections.decline')}
          onPress={() => decline(pair)}
          style={styles.button}
        />
        <Button
          compact
          label={t('connections.accept')}
          onPress={() => {
            haptic('success');
            accept(pair);
          }}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginVertical: space.xs, paddingTop: space.sm },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
