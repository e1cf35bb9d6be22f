import { useProfile, useSession } from '../../store/index.js';
import { OtherProfile } from './otherProfile.js';
import { OwnProfile } from './ownProfile.js';

export function ProfileScreen({ route }) {
  const { userId } = route.params;
  const query = useProfile(userId);
  const isOwn = useSession().userId === userId;
  return isOwn ? <OwnProfile query={query} /> : <OtherProfile key={userId} query={query} />;
}
