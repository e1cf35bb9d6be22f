import { useTranslation } from 'react-i18next';
import { useAbout } from '../../store/about.js';
import { Card, ListRow, QueryState, Screen, Text } from '../ui/index.js';

/** Each section's points, with their icons. */
const SECTIONS = {
  rules: {
    adults: 'id-card',
    yourself: 'person',
    kind: 'heart',
    clean: 'close-circle',
    confidence: 'chatbubbles',
    report: 'flag',
  },
  privacy: {
    answers: 'lock-closed',
    guess: 'dice',
    location: 'location',
    details: 'eye-off',
    storage: 'server',
    deletion: 'trash',
  },
};

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const about = useAbout();
  return (
    <Screen scroll title={t('about.title')}>
      {Object.entries(SECTIONS).map(([section, points]) => (
        <Card key={section} title={t(`about.${section}.title`)}>
          {Object.entries(points).map(([point, icon]) => (
            <ListRow key={point} icon={`${icon}-outline`} title={t(`about.${section}.${point}`)} />
          ))}
        </Card>
      ))}
      <Card title={t('about.contact.title')}>
        <QueryState query={about}>
          {({ contact }) => <Text selectable>{contact || t('about.contact.none')}</Text>}
        </QueryState>
      </Card>
    </Screen>
  );
}
