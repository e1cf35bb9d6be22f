import { CompatibilitySummary } from '../compatibility/compatibilitySummary.js';
import { MemberPosts } from '../feed/memberPosts.js';
import { QueryState, Screen } from '../ui/index.js';
import { ProfileActions } from './profileActions.js';
import { ProfileMenu } from './profileMenu.js';
import { ProfileView } from './profileView.js';
import { SharedAnswers } from './sharedAnswers.js';

export function OtherProfile({ query }) {
  const profile = query.data;
  return (
    <Screen
      scroll
      title={profile?.displayName}
      right={profile && <ProfileMenu profile={profile} />}
      footer={profile && <ProfileActions profile={profile} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <ProfileView profile={profile}>
              <CompatibilitySummary profile={profile} />
            </ProfileView>
            {profile.relation.state === 'connected' && <SharedAnswers userId={profile.id} />}
            <MemberPosts userId={profile.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
