import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { useConnections } from '../../store/connections.js';
import { PagedList, Text } from '../ui/index.js';
import { AcceptedRow } from './acceptedRow.js';
import { IncomingRow } from './incomingRow.js';
import { NobodyYet } from './nobodyYet.js';
import { OutgoingRow } from './outgoingRow.js';
import { joinSections } from './utils/joinSections.js';

const ROWS = { incoming: IncomingRow, accepted: AcceptedRow, outgoing: OutgoingRow };

export function ConnectionList() {
  const { t } = useTranslation('chat');
  const joined = joinSections({
    incoming: useConnections({ state: 'pending', direction: 'incoming' }),
    accepted: useConnections({ state: 'accepted' }),
    outgoing: useConnections({ state: 'pending', direction: 'outgoing' }),
  });

  function renderItem({ item: { section, item } }) {
    const Row = ROWS[section];
    if (item) return <Row connection={item} />;
    return (
      <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.heading}>
        {t(`connections.${section}`)}
      </Text>
    );
  }

  return (
    <PagedList
      query={joined}
      items={joined.items}
      renderItem={renderItem}
      getItemType={({ section, item }) => (item ? section : 'heading')}
      empty={<NobodyYet section="connections" />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md, paddingBottom: space.xs } });
