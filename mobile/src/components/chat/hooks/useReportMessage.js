import { useNavigation } from '@react-navigation/native';

export function useReportMessage() {
  const navigation = useNavigation();
  return ({ id, senderId }) =>
    navigation.navigate('Report', { targetType: 'message', targetId: id, userId: senderId });
}
