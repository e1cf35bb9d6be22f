import { useTranslation } from 'react-i18next';
import { NOTIFICATION_TOPICS } from '#core/schemas/preferences.js';
import { showError } from '../../context/toasts.js';
import { useAccount, usePreferences } from '../../store/index.js';
import { Card, ListRow, Screen, SwitchRow } from '../ui/index.js';
import { AccountActions } from './accountActions.js';
import { LookCard } from './lookCard.js';

const SHARING = ['showDistance', 'showAge', 'showFullPatterns', 'publicPosts', 'alwaysReveal'];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const [preferences, changePreferences] = usePreferences();
  const change = (changes) => changePreferences(changes).catch(showError);
  const opens = (screen) => () => navigation.navigate(screen);

  return (
    <Screen scroll title={t('title')}>
      <Card roomy title={t('sharing.title')}>
        {SHARING.map((name) => (
          <SwitchRow
            key={name}
            label={t(`sharing.${name}`)}
            hint={t(`sharing.${name}Hint`)}
            value={preferences[name]}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </Card>
      <LookCard preferences={preferences} onChange={change} />
      <Card title={t('notify.title')}>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`notify.${topic}`)}
            value={preferences.notify[topic]}
            onChange={(value) => change({ notify: { [topic]: value } })}
          />
        ))}
      </Card>
      <Card title={t('safety.title')}>
        <ListRow icon="ban-outline" title={t('blocked.title')} onPress={opens('Blocked')} />
        <ListRow icon="document-text-outline" title={t('about.title')} onPress={opens('About')} />
        {account.role === 'moderator' && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('safety.moderation')}
            onPress={opens('Moderation')}
          />
        )}
      </Card>
      <AccountActions />
    </Screen>
  );
}
