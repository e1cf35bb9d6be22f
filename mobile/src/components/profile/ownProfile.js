import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberPosts } from '../feed/memberPosts.js';
import { Button, IconButton, QueryState, Screen } from '../ui/index.js';
import { OwnShortcuts } from './ownShortcuts.js';
import { ProfileView } from './profileView.js';

export function OwnProfile({ query }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen
      scroll
      title={t('own.title')}
      right={
        <IconButton icon="settings-outline" label={t('own.settings')} onPress={open('Settings')} />
      }
      footer={
        <Button label={t('common:edit')} icon="create-outline" onPress={open('EditProfile')} />
      }
    >
      <QueryState query={query}>
        {(profile) => (
          <>
            <ProfileView profile={profile} onFormingPress={open('Questions')}>
              <OwnShortcuts />
            </ProfileView>
            <MemberPosts userId={profile.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
