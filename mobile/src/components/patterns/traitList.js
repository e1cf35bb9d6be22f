import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { Card, Icon, Text } from '../ui/index.js';

export function TraitList({ title, traits, icon, color }) {
  return (
    <Card title={title}>
      {traits.map((trait) => (
        <View key={trait} style={styles.trait}>
          <Icon name={icon} size={18} color={color} style={styles.icon} />
          <Text style={styles.words}>{trait}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  trait: { flexDirection: 'row', gap: space.md },
  icon: { marginTop: 2 },
  words: { flex: 1 },
});
