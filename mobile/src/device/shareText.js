import { Share } from 'react-native';

/** Opens the system's share sheet. The web twin copies instead, and resolves to `copied`. */
export async function shareText(message) {
  await Share.share({ message });
  return 'offered';
}
