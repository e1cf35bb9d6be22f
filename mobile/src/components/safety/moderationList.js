import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { usePagedList } from '../../store/index.js';
import { EmptyState, PagedList } from '../ui/index.js';

const keyOf = (item) => item.id ?? item.targetId;

export function ModerationList({ list, Row, icon, emptyTitle }) {
  return (
    <PagedList
      query={usePagedList(list)}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Row key={keyOf(item)} item={item} />
        </View>
      )}
      empty={<EmptyState icon={icon} title={emptyTitle} />}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.lg } });
