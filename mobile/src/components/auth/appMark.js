import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import icon from '../../../assets/icon.png';

export function AppMark() {
  return <Image source={icon} accessibilityLabel="" style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 92, height: 92, alignSelf: 'center', borderRadius: 24 },
});
